import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUIDE_ICONS } from '@/components/guides/guideIcons';
import { AppText, colors, Icon, PopIn, radii, spacing, type IconName } from '@/components/ui';
import { GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { Rewards } from '@/src/progress/rewards';
import { Medal } from './Medal';

export function RewardList({ rewards: { xp, badge, level } }: { rewards: Rewards }): ReactElement {
  const { t, localize } = useI18n();
  if (xp === 0)
    return (
      <AppText variant="caption" color="textSecondary" centered>
        {t('progress.noXpGained')}
      </AppText>
    );
  return (
    <PopIn>
      <View style={styles.panel}>
        <View style={styles.xp}>
          <Icon name="sparkles" color="gold" />
          <AppText variant="title" color="white">
            {t('progress.xpGained', { xp })}
          </AppText>
        </View>
        {badge && (
          <Prize
            icon={GUIDE_ICONS[badge]}
            kind={t('progress.newBadge')}
            name={localize(GUIDES[badge].badge)}
          />
        )}
        {level && <Prize icon="trophy" kind={t('progress.newLevel')} name={localize(level.name)} />}
      </View>
    </PopIn>
  );
}

function Prize({ icon, kind, name }: { icon: IconName; kind: string; name: string }): ReactElement {
  return (
    <View style={styles.prize}>
      <Medal icon={icon} />
      <View style={styles.texts}>
        <AppText variant="section" color="gold">
          {kind}
        </AppText>
        <AppText variant="heading" color="white">
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
  },
  xp: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prize: {
    minWidth: 220,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flexShrink: 1 },
});

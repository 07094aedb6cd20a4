import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/pictures/Picture';
import { AppText, colors, radii, spacing, Touchable } from '@/components/ui';
import type { KeyStep } from '@/src/guides/guide';
import { useI18n } from '@/src/i18n/I18nProvider';

interface Props {
  step: KeyStep;
  /** From 1, or 0 while it isn't picked. */
  rank: number;
  onPress: () => void;
}

export function KeyStepTile({ step, rank, onPress }: Props): ReactElement {
  const { localize } = useI18n();
  const picked = rank > 0;
  return (
    <Touchable
      role="checkbox"
      aria-checked={picked}
      onPress={onPress}
      style={[styles.tile, picked && styles.picked]}
    >
      <Picture decorative id={step.imageAsset} />
      <AppText variant="control" centered style={styles.caption}>
        {localize(step.caption)}
      </AppText>
      {picked && (
        <View style={styles.rank}>
          <AppText variant="bar" color="white">
            {rank}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48%',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  picked: { borderColor: colors.primary },
  caption: { marginVertical: spacing.sm },
  rank: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, colors, Icon, radii, spacing, Touchable } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

export function EmergencyHero(): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <View style={styles.hero}>
      <Touchable onPress={() => navigation.navigate('Emergency')} style={styles.ring}>
        <View style={styles.disc}>
          <Icon name="warning" size={44} color="white" />
          <AppText variant="hero" color="white">
            {t('common.emergency')}
          </AppText>
        </View>
      </Touchable>
      <AppText color="textSecondary" centered>
        {t('home.emergencyHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  ring: {
    padding: 6,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.emergency,
    backgroundColor: colors.card,
  },
  disc: {
    width: 172,
    height: 172,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
});

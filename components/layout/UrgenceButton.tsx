import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, colors, Icon, radii, spacing, Touchable, useLargeText } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

export function UrgenceButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  const largeText = useLargeText();
  return (
    <Touchable onPress={() => navigation.navigate('Emergency')} style={styles.button}>
      {!largeText && <Icon name="warning" size={15} color="white" />}
      <AppText variant="control" color="white">
        {t('common.emergency')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
});

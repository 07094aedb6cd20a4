import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useI18n } from '@/src/i18n/I18nProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { colors, radii, spacing, typography } from './tokens';

const LONGEST_QUERY = 100;

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        maxFontSizeMultiplier={typography.body.maxScale}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="icon"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});

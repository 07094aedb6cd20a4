import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, colors, Icon, radii, spacing, targets, Touchable } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

const LOOKS = {
  plain: { icon: 'ellipse-outline', ink: 'text', border: 'track', fill: 'card' },
  right: { icon: 'checkmark-circle', ink: 'good', border: 'good', fill: 'goodTint' },
  wrong: {
    icon: 'close-circle',
    ink: 'emergencyDeep',
    border: 'emergencyDeep',
    fill: 'emergencyTint',
  },
} as const;

export type ChoiceLook = keyof typeof LOOKS;

interface Props {
  label: string;
  look: ChoiceLook;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceButton({ label, look, chosen, onPress }: Props): ReactElement {
  const { t } = useI18n();
  const { icon, ink, border, fill } = LOOKS[look];
  return (
    <Touchable
      role="radio"
      aria-label={look === 'right' ? t('quiz.rightAnswer', { answer: label }) : label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, { borderColor: colors[border], backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={24} color={look === 'plain' ? 'icon' : ink} />
      <AppText variant="strong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: targets.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconLine, spacing, useLargeText, useShortScreen, type IconName } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { TextKey } from '@/src/i18n/translator';

export function Reminders({ lines }: { lines: { icon: IconName; text: TextKey }[] }): ReactElement {
  const { t } = useI18n();
  const short = useShortScreen();
  const largeText = useLargeText();
  return (
    <View style={{ gap: short ? spacing.xs : spacing.sm }}>
      {lines.map(({ icon, text }) => (
        <IconLine
          key={text}
          icon={icon}
          text={t(text)}
          color="white"
          variant={short || largeText ? 'control' : 'strong'}
        />
      ))}
    </View>
  );
}

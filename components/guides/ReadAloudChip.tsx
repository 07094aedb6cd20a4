import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Chip, useLargeText } from '@/components/ui';
import { useOnAppState } from '@/src/hooks/useOnAppState';
import { useSpeech } from '@/src/hooks/useSpeech';
import { useI18n } from '@/src/i18n/I18nProvider';

/** Once switched on, speaks `text` each time that it changes, while its screen is in front. */
export function ReadAloudChip({ text }: { text: string }): ReactElement {
  const { t } = useI18n();
  const [on, setOn] = useState(false);
  const largeText = useLargeText();
  const focused = useIsFocused();
  useSpeech(on && focused ? text : undefined);
  useOnAppState('background', () => setOn(false));
  return (
    <Chip
      role="switch"
      checked={on}
      iconOnly={largeText}
      icon={on ? 'volume-high' : 'volume-high-outline'}
      label={t('common.readAloud')}
      onPress={() => setOn(!on)}
    />
  );
}

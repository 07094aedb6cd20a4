import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton, type ColorName } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

const ICONS = { back: 'chevron-back', close: 'close' } as const;

export type Exit = keyof typeof ICONS;

export function ExitButton({ exit, color }: { exit: Exit; color?: ColorName }): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <IconButton
      icon={ICONS[exit]}
      color={color}
      label={t(`common.${exit}`)}
      onPress={() => navigation.goBack()}
    />
  );
}

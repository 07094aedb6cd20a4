import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

export function FindAedButton({ look }: { look: 'good' | 'night' }): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <Button
      look={look}
      icon="flash"
      label={t('common.findAed')}
      onPress={() => navigation.navigate('Finder', { from: 'emergency' })}
    />
  );
}

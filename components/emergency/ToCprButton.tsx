import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { Age } from '@/src/cpr/age';
import { useI18n } from '@/src/i18n/I18nProvider';

export function ToCprButton({ age }: { age?: Age }): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <Button
      look="night"
      icon="heart"
      label={t('cpr.title')}
      onPress={() => navigation.navigate('Cpr', { age }, { pop: true })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

export function TrainerRow(): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <RowGroup>
      <Row
        icon="musical-notes"
        tone="good"
        title={t('trainer.invitation')}
        subtitle={t('trainer.invitationHint')}
        onPress={() => navigation.navigate('Trainer')}
      />
    </RowGroup>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui';
import type { GuideId } from '@/src/guides/guide';
import { useI18n } from '@/src/i18n/I18nProvider';

export function RereadRow({ guideId }: { guideId: GuideId }): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <RowGroup>
      <Row
        icon="book"
        title={t('guides.reread')}
        onPress={() => navigation.dispatch(StackActions.replace('Guide', { guideId }))}
      />
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { GuideId } from '@/src/guides/guide';
import { useI18n } from '@/src/i18n/I18nProvider';

export function FullGuideButton({ guideId }: { guideId: GuideId }): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <Button
      look="night"
      icon="book-outline"
      label={t('emergency.fullGuide')}
      onPress={() => navigation.navigate('EmergencyGuide', { guideId })}
    />
  );
}

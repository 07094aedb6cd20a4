import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { Age } from '@/src/cpr/age';
import type { GuideId } from '@/src/guides/guide';
import { useI18n } from '@/src/i18n/I18nProvider';
import type { TextKey } from '@/src/i18n/translator';

interface Props {
  guideId: GuideId;
  age?: Age;
  label?: TextKey;
}

export function FullGuideButton({
  guideId,
  age,
  label = 'emergency.fullGuide',
}: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useI18n();
  return (
    <Button
      look="night"
      icon="book-outline"
      label={t(label)}
      onPress={() => navigation.navigate('EmergencyGuide', { guideId, age })}
    />
  );
}

import type { ReactElement } from 'react';
import { AppText, Card, IconLine, useAnnouncement } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';

export function Verdict({
  correct,
  explanation,
}: {
  correct: boolean;
  explanation: string;
}): ReactElement {
  const { t } = useI18n();
  const title = t(correct ? 'quiz.right' : 'quiz.wrong');
  useAnnouncement(`${title}. ${explanation}`);
  return (
    <Card>
      <IconLine
        variant="heading"
        icon={correct ? 'checkmark-circle' : 'close-circle'}
        color={correct ? 'good' : 'emergencyDeep'}
        text={title}
      />
      <AppText>{explanation}</AppText>
    </Card>
  );
}

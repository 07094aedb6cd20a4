import type { ReactElement } from 'react';
import { ReadAloudChip } from '@/components/guides/ReadAloudChip';
import type { EmergencyCard } from '@/src/emergency/cards/card';
import { useI18n } from '@/src/i18n/I18nProvider';

export function ReadCardAloud({ card }: { card: EmergencyCard }): ReactElement {
  const { localize } = useI18n();
  return (
    <ReadAloudChip
      text={card.steps.flatMap(({ text, detail }) => [localize(text), localize(detail)]).join(' ')}
    />
  );
}

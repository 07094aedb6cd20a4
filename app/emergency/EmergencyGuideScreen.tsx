import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { StepCard } from '@/components/guides/StepCard';
import { EmergencyPage } from '@/components/layout/EmergencyPage';
import { GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';

/** A guide as emergency mode shows it: on one page, with no XP, quiz or product. */
export function EmergencyGuideScreen({
  navigation,
  route,
}: ScreenProps<'EmergencyGuide'>): ReactElement {
  const { localize } = useI18n();
  const { age } = route.params;
  const guide = GUIDES[route.params.guideId];
  return (
    <EmergencyPage title={localize(guide.title)}>
      {guide.steps.map((step) => (
        <StepCard
          key={step.imageAsset}
          guide={guide}
          step={step}
          age={age}
          onOpenGuide={(guideId) => navigation.push('EmergencyGuide', { guideId, age })}
        />
      ))}
    </EmergencyPage>
  );
}

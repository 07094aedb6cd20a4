import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Reference } from '@/components/guides/Reference';
import { StepCard } from '@/components/guides/StepCard';
import { Page } from '@/components/layout/Page';
import { GUIDES } from '@/src/guides/guides';
import { useI18n } from '@/src/i18n/I18nProvider';

export function AllStepsScreen({ navigation, route }: ScreenProps<'AllSteps'>): ReactElement {
  const { localize } = useI18n();
  const guide = GUIDES[route.params.guideId];
  return (
    <Page title={localize(guide.title)}>
      {guide.steps.map((step) => (
        <StepCard
          key={step.imageAsset}
          guide={guide}
          step={step}
          onOpenGuide={(guideId) => navigation.push('AllSteps', { guideId })}
        />
      ))}
      <Reference guide={guide} />
    </Page>
  );
}

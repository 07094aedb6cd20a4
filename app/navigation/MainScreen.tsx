import type { ReactElement } from 'react';
import { EmergencyHero } from '@/components/home/EmergencyHero';
import { Onboarding } from '@/components/onboarding/Onboarding';
import { Frame } from '@/components/ui';
import { useI18n } from '@/src/i18n/I18nProvider';
import { finishOnboarding } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import { Tabs } from './Tabs';

export function MainScreen(): ReactElement {
  const { t } = useI18n();
  const { progress, status, update } = useProgress();
  if (status === 'loading') {
    return (
      <Frame title={t('common.appName')}>
        <EmergencyHero />
      </Frame>
    );
  }
  return progress.profile.onboardingDone ? (
    <Tabs />
  ) : (
    <Onboarding onDone={() => update(finishOnboarding)} />
  );
}

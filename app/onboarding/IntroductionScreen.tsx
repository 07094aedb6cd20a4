import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Onboarding } from '@/components/onboarding/Onboarding';

export function IntroductionScreen({ navigation }: ScreenProps<'Introduction'>): ReactElement {
  return <Onboarding onDone={() => navigation.goBack()} />;
}

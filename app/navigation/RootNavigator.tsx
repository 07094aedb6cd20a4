import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { FinderScreen } from '@/app/defibrillators/FinderScreen';
import { OfflineAreasScreen } from '@/app/defibrillators/OfflineAreasScreen';
import { CardScreen } from '@/app/emergency/CardScreen';
import { ChokingAgeScreen } from '@/app/emergency/ChokingAgeScreen';
import { CprScreen } from '@/app/emergency/CprScreen';
import { EmergencyGuideScreen } from '@/app/emergency/EmergencyGuideScreen';
import { EmergencyScreen } from '@/app/emergency/EmergencyScreen';
import { OtherEmergencyScreen } from '@/app/emergency/OtherEmergencyScreen';
import { TriageScreen } from '@/app/emergency/TriageScreen';
import { AllStepsScreen } from '@/app/guides/AllStepsScreen';
import { GuideScreen } from '@/app/guides/GuideScreen';
import { QuizScreen } from '@/app/guides/QuizScreen';
import { IntroductionScreen } from '@/app/onboarding/IntroductionScreen';
import { AboutScreen } from '@/app/profile/AboutScreen';
import { LevelsScreen } from '@/app/profile/LevelsScreen';
import { PrivacyScreen } from '@/app/profile/PrivacyScreen';
import { ProductScreen } from '@/app/shop/ProductScreen';
import { SellerPageScreen } from '@/app/shop/SellerPageScreen';
import { ReviewScreen } from '@/app/training/ReviewScreen';
import { ToReviewScreen } from '@/app/training/ToReviewScreen';
import { TrainerScreen } from '@/app/training/TrainerScreen';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { ExitButton } from '@/components/layout/ExitButton';
import { UrgenceButton } from '@/components/layout/UrgenceButton';
import { durations } from '@/components/ui';
import { withTimeLimit } from '@/src/time/withTimeLimit';
import { MainScreen } from './MainScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const LINK_LIMIT_MS = 1000;

const linking: LinkingOptions<Routes> = {
  prefixes: ['maillon://'],
  // By default the link gets 150 ms to arrive, which a cold start on Android can miss.
  getInitialURL: () => withTimeLimit(Linking.getInitialURL(), LINK_LIMIT_MS).catch(() => null),
  config: { initialRouteName: 'Main', screens: { Emergency: 'urgence' } },
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <CrashBoundary
            headerStart={route.name !== 'Main' && <ExitButton exit="back" />}
            headerEnd={<UrgenceButton />}
          >
            {children}
          </CrashBoundary>
        )}
      >
        <Stack.Screen name="Main" component={MainScreen} />
        <Stack.Screen name="Introduction" component={IntroductionScreen} />

        <Stack.Group screenOptions={{ animation: 'fade', animationDuration: durations.quick }}>
          <Stack.Screen name="Emergency" component={EmergencyScreen} />
          <Stack.Screen name="ChokingAge" component={ChokingAgeScreen} />
          <Stack.Screen name="OtherEmergency" component={OtherEmergencyScreen} />
          <Stack.Screen name="Triage" component={TriageScreen} />
          <Stack.Screen name="EmergencyCard" component={CardScreen} />
          <Stack.Screen name="EmergencyGuide" component={EmergencyGuideScreen} />
          <Stack.Screen name="Cpr" component={CprScreen} />
          <Stack.Screen name="Finder" component={FinderScreen} />
        </Stack.Group>

        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="AllSteps" component={AllStepsScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ToReview" component={ToReviewScreen} />
        <Stack.Screen name="Trainer" component={TrainerScreen} />

        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="SellerPage" component={SellerPageScreen} />

        <Stack.Screen name="Levels" component={LevelsScreen} />
        <Stack.Screen name="OfflineAreas" component={OfflineAreasScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

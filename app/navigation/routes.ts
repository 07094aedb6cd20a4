import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Age } from '@/src/cpr/age';
import type { CardId } from '@/src/emergency/cards';
import type { GuideId } from '@/src/guides/guide';

export type Routes = {
  Main: undefined;
  Introduction: undefined;

  Emergency: undefined;
  ChokingAge: undefined;
  OtherEmergency: undefined;
  Triage: undefined;
  EmergencyCard: { cardId: CardId; resumesTriage?: boolean };
  EmergencyGuide: { guideId: GuideId; age?: Age };
  Cpr: { age?: Age };
  Finder: { from: 'home' | 'emergency' };

  Guide: { guideId: GuideId; step?: number };
  AllSteps: { guideId: GuideId };
  Quiz: { guideId: GuideId };
  Review: { guideId: GuideId };
  ToReview: undefined;
  Trainer: undefined;

  Product: { productId: string };
  SellerPage: { url: string };

  Levels: undefined;
  OfflineAreas: undefined;
  About: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

import { useNavigation } from '@react-navigation/native';
import type { Situation } from '@/src/emergency/triage';

export function useOpenSituation(): (situation: Situation, resumesTriage?: boolean) => void {
  const navigation = useNavigation();
  return (situation, resumesTriage) => {
    switch (situation) {
      case 'cardiacArrest':
        return navigation.navigate('Cpr', {}, { pop: true });
      case 'choking':
        return navigation.navigate('ChokingAge');
      case 'unconscious':
        return navigation.navigate('EmergencyCard', { cardId: 'unconscious-adult' });
      case 'other':
        return navigation.navigate('OtherEmergency');
      default:
        return navigation.navigate('EmergencyCard', { cardId: situation, resumesTriage });
    }
  };
}

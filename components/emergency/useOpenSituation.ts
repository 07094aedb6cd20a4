import { useNavigation } from '@react-navigation/native';
import { useCpr } from '@/src/cpr/CprProvider';
import { currentSession } from '@/src/cpr/session';
import type { Situation } from '@/src/emergency/triage';

export function useOpenSituation(): (situation: Situation, resumesTriage?: boolean) => void {
  const navigation = useNavigation();
  const { session } = useCpr();
  return (situation, resumesTriage) => {
    const { age, startedAt } = currentSession(session, Date.now());
    switch (situation) {
      case 'cardiacArrest':
        return navigation.navigate('Cpr', {}, { pop: true });
      case 'choking':
        return navigation.navigate('ChokingAge');
      case 'unconscious':
        // After compressions, this is the same casualty, breathing again.
        return navigation.navigate('EmergencyCard', {
          cardId: `unconscious-${startedAt === null ? 'adult' : age}`,
        });
      case 'other':
        return navigation.navigate('OtherEmergency');
      default:
        return navigation.navigate('EmergencyCard', { cardId: situation, resumesTriage });
    }
  };
}

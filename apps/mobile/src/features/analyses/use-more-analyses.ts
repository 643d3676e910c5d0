import { useNavigation } from '@react-navigation/native';
import { usePlan } from '../account/use-account';

/** Leads a user who has no analysis left to where they can get more. */
export function useMoreAnalyses(): () => void {
  const navigation = useNavigation();
  const plan = usePlan();
  return () =>
    plan === 'free'
      ? navigation.navigate('GetCredits')
      : navigation.navigate('Plans', { reason: 'dailyLimit' });
}

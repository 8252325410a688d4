import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { confirmActivePlan } from '@/workflows/plan';

/** Returns a function that asks the store first, and opens Upgrade only if no plan is active. */
export function useOpenUpgrade(): () => void {
  const runtime = useRuntime();
  const navigation = useStackNavigation();

  async function openUpgrade(): Promise<void> {
    const isPlanActive = await confirmActivePlan(runtime);
    if (!isPlanActive && navigation.isFocused()) navigation.navigate('Upgrade');
  }

  return () => void openUpgrade();
}

import { useStore } from 'zustand';

import type { OpenSheet } from '@/components/planner/use-planner-sheet';
import { usePremiumGate } from '@/components/premium/use-premium-gate';
import { createLoadedPlan, type LoadedPlan } from '@/lib/plan/loaded-plan';
import { suggestStops, type Suggestion } from '@/lib/plan/suggest-stops';
import { useStores } from '@/stores/stores-context';
import { usePreferences } from '@/stores/use-preferences';

interface SuggestControls {
  /** The last result for this plan. */
  suggestion: Suggestion | null;
  /** Asks for premium and a start date as needed, applies the result and opens its sheet. */
  runSuggest(): Promise<void>;
}

export function useSuggest({ plan, route }: LoadedPlan, openSheet: OpenSheet): SuggestControls {
  const { plans, records, services } = useStores();
  const { fitness } = usePreferences();
  const requirePremium = usePremiumGate();
  const suggestion = useStore(plans, ({ suggestions }) => suggestions[plan.id] ?? null);

  async function runSuggest(): Promise<void> {
    if (!(await requirePremium('suggest'))) return;
    // The rendered plan is stale after the paywall or the date picker.
    const storedPlan = records.plan.getState().items[plan.id];
    if (!storedPlan) return;

    const current = createLoadedPlan(route, storedPlan, fitness);
    const result = suggestStops(current.plan, current.planRoute);
    if (result.status === 'refused') {
      openSheet({ kind: 'suggestDate' });
      return;
    }
    await plans.getState().applySuggestion(plan.id, result);
    services.haptics.play('success');
    openSheet({ kind: 'suggestion', suggestion: result, previousDays: current.days });
  }

  return { suggestion, runSuggest };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlanData, PlanStatusData } from '@/lib/api/generated/types.gen';
import type { LoadedRoute } from '@/lib/catalog/loaded-route';
import { createPlanData } from '@/lib/plan/create-plan';
import type { Suggestion } from '@/lib/plan/suggest-stops';
import type { Plan } from '@/lib/records/record-types';
import type { DeviceServices } from '@/services/device-services';
import type { RecordStores } from '@/stores/records/record-stores';

const MAX_UNDO_COUNT = 20;

interface UndoHistory {
  /** The version that the last local edit wrote. */
  updatedAt: string;
  /** Oldest first. */
  snapshots: PlanData[];
}

export interface PlansState {
  undoHistories: Record<string, UndoHistory | undefined>;
  /** The last result of Suggest by plan id, whose marks the nights show. Not persisted. */
  suggestions: Record<string, Suggestion | undefined>;
  createPlan(route: LoadedRoute): Promise<string>;
  /** Saves the result of a hiker's edit. Resolves to false if the plan is gone or the write fails. */
  savePlan(id: string, plan: PlanData): Promise<boolean>;
  applySuggestion(id: string, suggestion: Suggestion): Promise<void>;
  undoEdit(id: string): Promise<boolean>;
  setPlanStatus(id: string, status: PlanStatusData['status']): Promise<boolean>;
  /** Also deletes the plan's status and checklist. Its activities stay. */
  deletePlan(id: string): Promise<boolean>;
}

export type PlansStore = StoreApi<PlansState>;

interface Dependencies {
  services: Pick<DeviceServices, 'createId'>;
  records: RecordStores;
}

/** Empty once another device has written the plan, because undo would erase that edit. */
export function getUndoSnapshots(state: PlansState, plan: Plan | undefined): PlanData[] {
  const history = plan && state.undoHistories[plan.id];
  return history && history.updatedAt === plan.updatedAt ? history.snapshots : [];
}

export function createPlansStore({ services, records }: Dependencies): PlansStore {
  function getPlan(id: string): Plan | undefined {
    return records.plan.getState().items[id];
  }

  return createStore<PlansState>((set, get) => {
    function writePlan(id: string, plan: PlanData, snapshots: PlanData[]): Promise<boolean> {
      const write = records.plan.getState().save(id, plan);
      const { updatedAt } = records.plan.getState().items[id];
      set({ undoHistories: { ...get().undoHistories, [id]: { updatedAt, snapshots } } });
      return write;
    }

    return {
      undoHistories: {},
      suggestions: {},

      async createPlan(route) {
        const id = services.createId();
        const createdAt = new Date().toISOString();
        await writePlan(id, createPlanData(route, createdAt, services.createId), []);
        return id;
      },

      async savePlan(id, plan) {
        const previousPlan = getPlan(id);
        if (!previousPlan) return false;
        const snapshots = [...getUndoSnapshots(get(), previousPlan), previousPlan];
        return writePlan(id, { ...plan, isEdited: true }, snapshots.slice(-MAX_UNDO_COUNT));
      },

      async applySuggestion(id, suggestion) {
        set({ suggestions: { ...get().suggestions, [id]: suggestion } });
        if (suggestion.outcomes.includes('moved')) await get().savePlan(id, suggestion.plan);
      },

      async undoEdit(id) {
        const snapshots = getUndoSnapshots(get(), getPlan(id));
        const snapshot = snapshots.at(-1);
        return snapshot ? writePlan(id, snapshot, snapshots.slice(0, -1)) : false;
      },

      async setPlanStatus(id, status) {
        return getPlan(id) ? records.planStatus.getState().save(id, { status }) : false;
      },

      deletePlan: (id) => records.plan.getState().remove(id),
    };
  });
}

import { useState } from 'react';

import type { ItineraryDay } from '@/lib/plan/itinerary';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import type { Suggestion } from '@/lib/plan/suggest-stops';

export type SettingKind = 'rename' | 'startDate' | 'dayCount' | 'section' | 'dailyLimit';

export type SheetRequest =
  | { kind: SettingKind | 'menu' | 'suggestDate' }
  | { kind: 'day' | 'night' | 'split'; stageId: string }
  | { kind: 'suggestion'; suggestion: Suggestion; previousDays: ItineraryDay[] };

export type OpenSheet = (request: SheetRequest) => void;

export interface PlannerSheetProps {
  loadedPlan: LoadedPlan;
  isOpen: boolean;
  onClose: () => void;
}

export interface SheetState {
  /** Kept after closing, for the closing animation. */
  request: SheetRequest;
  isOpen: boolean;
  /** A React key that resets the sheet's form on each opening. */
  openCount: number;
}

interface PlannerSheetControls {
  sheet: SheetState | null;
  openSheet: OpenSheet;
  closeSheet: () => void;
}

/** The planner shows one sheet at a time. */
export function usePlannerSheet(): PlannerSheetControls {
  const [sheet, setSheet] = useState<SheetState | null>(null);

  function openSheet(request: SheetRequest): void {
    setSheet((previous) => ({ request, isOpen: true, openCount: (previous?.openCount ?? 0) + 1 }));
  }

  function closeSheet(): void {
    setSheet((previous) => previous && { ...previous, isOpen: false });
  }

  return { sheet, openSheet, closeSheet };
}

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

interface SheetState {
  /** New for each opening, so that as a React key it resets the sheet's form. */
  id: number;
  request: SheetRequest;
  isOpen: boolean;
}

interface PlannerSheetControls {
  /** The latest sheet, after the one before it, which stays mounted for its closing animation. */
  sheets: SheetState[];
  openSheet: OpenSheet;
  closeSheet: (id: number) => void;
}

/** Opening a sheet closes the one that is open. */
export function usePlannerSheet(): PlannerSheetControls {
  const [sheets, setSheets] = useState<SheetState[]>([]);

  function openSheet(request: SheetRequest): void {
    setSheets((previousSheets) => {
      const closingSheets = previousSheets.slice(-1).map((sheet) => ({ ...sheet, isOpen: false }));
      const id = (previousSheets.at(-1)?.id ?? 0) + 1;
      return [...closingSheets, { id, request, isOpen: true }];
    });
  }

  function closeSheet(id: number): void {
    setSheets((previousSheets) =>
      previousSheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
    );
  }

  return { sheets, openSheet, closeSheet };
}

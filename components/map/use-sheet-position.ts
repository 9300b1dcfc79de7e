import type BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState, type RefObject } from 'react';

import { SHEET_POSITIONS, type SheetPosition } from '@/components/map/sheet-handle';

const NO_ANIMATION = { duration: 1 };

interface SheetPositionState {
  position: SheetPosition;
  snapTo: (position: SheetPosition) => void;
  handleIndexChange: (index: number, sheetTop: number) => void;
  handleVisibilityChange: (isVisible: boolean) => void;
}

/** A hidden screen has no height, which makes the sheet lose its position; this restores it. */
export function useSheetPosition(sheetRef: RefObject<BottomSheet | null>): SheetPositionState {
  const [position, setPosition] = useState<SheetPosition>('middle');
  const isHiddenRef = useRef(false);

  return {
    position,
    snapTo: (nextPosition) => sheetRef.current?.snapToIndex(SHEET_POSITIONS.indexOf(nextPosition)),

    handleIndexChange: (index, sheetTop) => {
      // On a hidden screen every sheetTop is 0, and this event can precede the visibility change.
      if (index >= 0 && sheetTop > 0 && !isHiddenRef.current) setPosition(SHEET_POSITIONS[index]);
    },

    handleVisibilityChange: (isVisible) => {
      isHiddenRef.current = !isVisible;
      if (isVisible) sheetRef.current?.snapToIndex(SHEET_POSITIONS.indexOf(position), NO_ANIMATION);
    },
  };
}

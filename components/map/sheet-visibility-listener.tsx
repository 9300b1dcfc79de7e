import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface SheetVisibilityListenerProps {
  onChange: (isVisible: boolean) => void;
}

/** Reports once the surrounding sheet has recomputed its heights for a hidden or shown screen. */
export function SheetVisibilityListener({ onChange }: SheetVisibilityListenerProps): null {
  const { animatedDetentsState } = useBottomSheetInternal();
  useAnimatedReaction(
    () => animatedDetentsState.get().closedDetentPosition !== 0,
    (isVisible, wasVisible) => {
      if (wasVisible !== null && isVisible !== wasVisible) scheduleOnRN(onChange, isVisible);
    },
  );
  return null;
}

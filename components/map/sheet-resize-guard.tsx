import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useAnimatedReaction } from 'react-native-reanimated';

/**
 * A resize reaches the sheet in two steps: its container's height, and `snapPoints`. The first can
 * start an animation. If the second asks for the position that the sheet has not left yet,
 * `animateToPosition` returns early and that animation runs on. This redirects it.
 */
export function SheetResizeGuard(): null {
  const { animatedAnimationState, animatedDetentsState, animateToPosition, stopAnimation } =
    useBottomSheetInternal();

  useAnimatedReaction(
    () => {
      const { nextIndex = -1, nextPosition } = animatedAnimationState.get();
      const snapPosition = animatedDetentsState.get().detents?.[nextIndex];
      return snapPosition === nextPosition ? undefined : snapPosition;
    },
    (correctedPosition) => {
      if (correctedPosition === undefined) return;
      const { source } = animatedAnimationState.get();
      stopAnimation();
      animateToPosition(correctedPosition, source);
    },
  );
  return null;
}

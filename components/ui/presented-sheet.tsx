import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalSheetContent } from '@/components/ui/modal-sheet-content';
import type { ModalSheetProps } from '@/components/ui/modal-sheet-stack';
import { SheetBackground } from '@/components/ui/sheet-background';
import { useAndroidBack } from '@/components/ui/use-android-back';

// The content's scroll view activates within this distance, so it wins over the sheet's pan.
const PAN_ACTIVATION_OFFSET = 16;
const CLOSE_DURATION_MS = 250;
const REMOVAL_DELAY_MS = 400;

interface PresentedSheetProps extends ModalSheetProps {
  containerHeight: number;
  onHidden: () => void;
}

function ClosingBackdrop(
  props: BottomSheetBackdropProps & { pressBehavior?: 'none' },
): ReactElement {
  return (
    <BottomSheetBackdrop
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      {...props}
    />
  );
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <ClosingBackdrop pressBehavior="none" {...props} />;
}

export function PresentedSheet({
  hasUnsavedChanges = false,
  onHidden,
  ...contentProps
}: PresentedSheetProps): ReactElement {
  const { isOpen, onClose } = contentProps;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const notifyHidden = useEffectEvent(onHidden);
  useAndroidBack(isOpen, onClose);

  // A timer removes the sheet, because an animation may never start or never report its end.
  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.forceClose({ duration: CLOSE_DURATION_MS });
    const timer = setTimeout(() => notifyHidden(), REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      activeOffsetY={[-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]}
      backdropComponent={hasUnsavedChanges ? StaticBackdrop : ClosingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      onAnimate={(_fromIndex, toIndex) => toIndex === -1 && onClose()}
      // The library skips onAnimate when a sheet is closed before it has finished opening.
      onClose={onClose}
    >
      <BottomSheetView>
        <ModalSheetContent {...contentProps} />
      </BottomSheetView>
    </BottomSheet>
  );
}

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ModalSheetContent,
  type ModalSheetContentProps,
} from '@/components/ui/modal-sheet-content';
import { useRegisterOpenSheet } from '@/components/ui/modal-sheet-provider';
import { SheetBackground } from '@/components/ui/sheet-background';
import { useAndroidBack } from '@/components/ui/use-android-back';

// The content's scroll view activates within this distance, so it wins over the sheet's pan.
const PAN_ACTIVATION_OFFSET = 16;

interface ModalSheetProps extends ModalSheetContentProps {
  /** Disables closing by a swipe or a tap outside, which would lose what the hiker typed. */
  hasUnsavedChanges?: boolean;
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

/**
 * A sheet as tall as its content. The content renders in a portal: it can use the stores and the
 * router, but not a context or the URL parameters of the screen. It mounts anew on each opening.
 */
export function ModalSheet(props: ModalSheetProps): ReactElement {
  const { isOpen } = props;
  // The last open content stays on screen during the closing animation.
  const [snapshot, setSnapshot] = useState({ props, isOpen, openCount: 0 });
  if (isOpen && snapshot.props !== props) {
    setSnapshot({ props, isOpen, openCount: snapshot.openCount + (snapshot.isOpen ? 0 : 1) });
  } else if (!isOpen && snapshot.isOpen) {
    setSnapshot({ ...snapshot, isOpen });
  }

  return <PresentedSheet key={snapshot.openCount} {...snapshot.props} isOpen={isOpen} />;
}

/** One opening of a sheet. It may still be animating out when the next one mounts. */
function PresentedSheet({
  hasUnsavedChanges = false,
  ...contentProps
}: ModalSheetProps): ReactElement {
  const { isOpen, onClose } = contentProps;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useRegisterOpenSheet(isOpen);
  useAndroidBack(isOpen, onClose);

  // Not in a cleanup, which would run before the portal receives `isOpen: false` and freeze it.
  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) sheetRef.current?.present();
    else sheetRef.current?.dismiss();
  }, [isOpen]);

  // The library skips onAnimate when a sheet is closed before it has finished opening.
  function handleGestureClose(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    Keyboard.dismiss();
    onClose();
  }

  return (
    <BottomSheetModal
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
      stackBehavior="push"
      topInset={insets.top}
      onAnimate={(_fromIndex, toIndex) => toIndex === -1 && handleGestureClose()}
      onDismiss={handleGestureClose}
    >
      <BottomSheetView>
        <ModalSheetContent {...contentProps} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

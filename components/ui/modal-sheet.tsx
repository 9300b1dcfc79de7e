import { useContext, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';

import { type ModalSheetProps, SheetStackContext } from '@/components/ui/modal-sheet-stack';

/**
 * A sheet as tall as its content. `ModalSheetProvider` renders the content: it can use the stores
 * and the router, but not a context or the URL parameters of the screen. It mounts anew on each
 * opening. Unmounting an open `ModalSheet` closes it without calling `onClose`.
 */
export function ModalSheet(props: ModalSheetProps): null {
  const { isOpen } = props;
  const stack = useContext(SheetStackContext);
  const ownerId = useId();
  if (!stack) throw new Error('ModalSheet must be rendered inside ModalSheetProvider');

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      stack.getState().hideSheet(ownerId);
    };
  }, [stack, ownerId, isOpen]);

  useEffect(() => {
    if (props.isOpen) stack.getState().showSheet(ownerId, props);
  }, [stack, ownerId, props]);

  return null;
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createSheetStack, SheetStackContext } from '@/components/ui/modal-sheet-stack';
import { PresentedSheet } from '@/components/ui/presented-sheet';

/**
 * Renders every `ModalSheet`, and hides `children` from screen readers while one is open.
 * BottomSheetModal is not used because it stays on screen when dismissed before its first layout.
 */
export function ModalSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [stack] = useState(createSheetStack);
  const { entries, requestClose, removeEntry } = useStore(stack);
  const [height, setHeight] = useState(useSafeAreaFrame().height);

  return (
    <SheetStackContext value={stack}>
      <View
        aria-hidden={entries.some(({ props }) => props.isOpen)}
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.screens}
      >
        {children}
      </View>
      {entries.map(({ key, props }) => (
        <PresentedSheet
          key={key}
          {...props}
          containerHeight={height}
          onClose={() => requestClose(key)}
          onHidden={() => removeEntry(key)}
        />
      ))}
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The height available to a sheet. */
export const SheetContainerHeightContext = createContext(0);
const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts every `ModalSheet`, and hides `children` from screen readers while one is open. */
export function ModalSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <SheetContainerHeightContext value={height}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={openCount > 0}
            collapsable={false}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            style={styles.screens}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </SheetContainerHeightContext>
    </SetOpenCountContext>
  );
}

export function useRegisterOpenSheet(isOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen || !setOpenCount) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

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

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts every `ModalSheet`, and hides `children` from screen readers while one is open. */
export function ModalSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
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

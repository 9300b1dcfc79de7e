import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

export const MIN_SIDE_BY_SIDE_WIDTH = 800;
export const PHONE_SIZE = { width: 390, height: 844 };

interface DevFrameProps {
  controls: ReactNode;
  children: ReactNode;
}

/** Shows the app in a phone-sized frame beside the controls, or full screen with them folded. */
export function DevFrame({ controls, children }: DevFrameProps): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View testID="app" style={isWide ? styles.phone : styles.fullScreen}>
        {children}
      </View>
      <ScrollView
        testID="dev-controls"
        style={[isWide ? styles.sidePanel : styles.drawer, !isWide && !isOpen && styles.hidden]}
        contentContainerStyle={styles.controls}
      >
        {controls}
      </ScrollView>
      {!isWide && (
        <Pressable
          testID="dev-controls-toggle"
          role="button"
          aria-label="Dev controls"
          hitSlop={12}
          style={styles.toggle}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Text style={styles.toggleLabel}>{isOpen ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: '#202429' },
  wideWindow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
  fullScreen: { flex: 1, overflow: 'hidden' },
  phone: { ...PHONE_SIZE, maxHeight: '100%', borderRadius: 28, overflow: 'hidden' },
  sidePanel: { maxWidth: 360, height: PHONE_SIZE.height, maxHeight: '100%' },
  drawer: {
    position: 'absolute',
    top: 64,
    right: 0,
    bottom: 96,
    width: 300,
    borderRadius: 12,
    backgroundColor: '#202429',
  },
  hidden: { display: 'none' },
  controls: { gap: 18, padding: 16 },
  toggle: {
    position: 'absolute',
    top: '22%',
    right: 0,
    width: 12,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#20242966',
  },
  toggleLabel: { color: '#ffffff' },
});

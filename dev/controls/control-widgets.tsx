import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function ControlGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface ControlButtonProps {
  label: string;
  /** Set for a toggle or for one of several options. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ControlButton({ label, isSelected, onPress }: ControlButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

export function ControlText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { color: '#a7b0ba', fontSize: 12, fontWeight: '600' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: '#343a42',
  },
  selectedButton: { backgroundColor: '#dfe6ee' },
  pressed: { opacity: 0.6 },
  label: { color: '#eef2f6', fontSize: 13 },
  selectedLabel: { color: '#15181c' },
  text: { width: '100%', color: '#c9d1da', fontSize: 12 },
});

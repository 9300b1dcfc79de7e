import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { ConfirmOptions, Dialogs } from '@/services/dialogs';

interface BrowserDialogProps extends Omit<ConfirmOptions, 'message'> {
  children: ReactNode;
  onClose: (isConfirmed: boolean) => void;
}

const openDialog = createStore<{ props: BrowserDialogProps | null }>(() => ({ props: null }));

/** Replaces Alert.alert, which does nothing in a browser. */
export const browserDialogs: Dialogs = {
  confirm: (options) =>
    new Promise((resolve) => {
      function closeDialog(isConfirmed: boolean): void {
        openDialog.setState({ props: null });
        resolve(isConfirmed);
      }
      const children = <Text style={styles.message}>{options.message}</Text>;
      openDialog.setState({ props: { ...options, children, onClose: closeDialog } });
    }),
};

export function BrowserDialogHost(): ReactNode {
  const { props } = useStore(openDialog);
  return props && <BrowserDialog {...props} />;
}

export function BrowserDialog(props: BrowserDialogProps): ReactElement {
  const { title, confirmLabel, cancelLabel, isDestructive, children, onClose } = props;
  return (
    <View style={styles.backdrop}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <Text style={styles.title}>{title}</Text>
        <ScrollView tabIndex={0}>{children}</ScrollView>
        <View style={styles.buttons}>
          <Pressable role="button" style={styles.button} onPress={() => onClose(false)}>
            <Text style={styles.label}>{cancelLabel}</Text>
          </Pressable>
          <Pressable role="button" style={styles.button} onPress={() => onClose(true)}>
            <Text style={[styles.label, isDestructive && styles.destructive]}>{confirmLabel}</Text>
          </Pressable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: '#00000066',
  },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 326,
    maxHeight: '80%',
    gap: 12,
    padding: 20,
    borderRadius: 28,
    backgroundColor: '#f7f7f7',
  },
  title: { color: '#111111', fontFamily: 'Inter_600SemiBold', fontSize: 17 },
  message: { color: '#444444', fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, padding: 13, borderRadius: 24, backgroundColor: '#e4e4e6' },
  label: { color: '#111111', fontFamily: 'Inter_600SemiBold', fontSize: 15, textAlign: 'center' },
  destructive: { color: '#b3261e' },
});

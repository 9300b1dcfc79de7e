import { AccessibilityInfo, StyleSheet } from 'react-native';
import Toast from 'react-native-root-toast';

import { radii, shadows, spacing, typography, useTheme } from '@/constants/theme';

// Clears the tab bar and a footer pinned above it.
const BOTTOM_OFFSET = 136;

let visibleToast: unknown;

function replaceToast(...parameters: Parameters<typeof Toast.show>): void {
  if (visibleToast) Toast.hide(visibleToast);
  visibleToast = Toast.show(...parameters);
}

/** Returns `showToast`. A new message replaces the one on screen. */
export function useToast(): (message: string) => void {
  const { colors } = useTheme();

  return (message) => {
    AccessibilityInfo.announceForAccessibility(message);
    replaceToast(message, {
      duration: Toast.durations.LONG,
      position: -BOTTOM_OFFSET,
      opacity: 1,
      shadow: false,
      backgroundColor: colors.text,
      textColor: colors.background,
      textStyle: typography.label,
      containerStyle: [styles.toast, { borderColor: colors.controlBorder }],
    });
  };
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.xl,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});

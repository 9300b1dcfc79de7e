import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type BlurEvent,
  type FocusEvent,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { getRoleProps } from '@/components/ui/role-props';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { fonts, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/constants/theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only, and draws the field as a capsule. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** Muted text after the value, such as a unit. */
  suffix?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  suffix,
  trailing,
  role,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A bottom sheet moves above the keyboard only while an input is registered as its target.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const validBorderColor = isFocused ? colors.text : colors.border;
  useAnnouncement(error);

  function handleFocus(event: FocusEvent): void {
    const { target } = event.nativeEvent;
    // `modify` reads and writes on the UI thread, so it cannot overwrite a queued keyboard event.
    sheetKeyboardState?.modify((state) => {
      'worklet';
      return { ...state, target };
    });
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    const { target } = event.nativeEvent;
    sheetKeyboardState?.modify((state) => {
      'worklet';
      return state.target === target ? { ...state, target: undefined } : state;
    });
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" color="textMuted" style={styles.note}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isLabelHidden && styles.capsule,
          trailing ? styles.boxWithTrailing : null,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          {...(role && getRoleProps(role))}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {suffix ? <AppText color="textMuted">{suffix}</AppText> : null}
        {trailing}
      </View>
      {error ? (
        <AppText
          role="alert"

          variant="secondary"
          color="danger"
          style={styles.note}
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textMuted" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  note: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  capsule: { minHeight: TOUCH_TARGET_SIZE, borderRadius: 24 },
  boxWithTrailing: { paddingRight: spacing.xxs },
  // The border of the box is the focus indicator, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});

import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CheckMark } from '@/components/ui/check-mark';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { spacing, type Tone, useTheme } from '@/constants/theme';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row, such as the current setting. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row, such as a pill. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own touch target. */
  action?: ReactNode;
  /** Non-interactive content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Shows a check mark and makes the row a radio button, unless `role` says otherwise. */
  isChecked?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  action,
  children,
  onPress,
  isChecked,
  hasChevron,
  isDestructive,
  isDisabled,
  isBusy,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isSelectable = isChecked !== undefined;
  const bodyStyle = [styles.body, action ? styles.bodyBeforeAction : null];

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />)}
      <View style={styles.columns}>
        <View style={[styles.texts, value && !subtitle ? styles.titleBeforeValue : null]}>
          <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {value ? (
          <AppText color="textMuted" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {isSelectable && <CheckMark isChecked={isChecked} />}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelectable ? 'radio' : 'button'}
          aria-checked={isChecked}
          hasHaptic={isSelectable}
          isDisabled={isDisabled}
          isBusy={isBusy}
          onPress={() => onPress()}
          style={bodyStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={bodyStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  bodyBeforeAction: { paddingRight: spacing.xs },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  titleBeforeValue: { flexBasis: 'auto' },
  value: { flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%', paddingRight: spacing.sm },
});

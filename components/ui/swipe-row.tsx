import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { spacing, type Tone, useTheme } from '@/constants/theme';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  actions: SwipeAction[];
  children: ReactNode;
}

/** Spread on the focusable element of a row, to give screen readers its swipe actions. */
export function getAccessibilityActionProps(
  actions: Pick<SwipeAction, 'label' | 'onPress'>[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** A row on a surface that reveals round buttons when swiped to the left. */
export function SwipeRow({ actions, children }: SwipeRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function renderActions(): ReactElement {
    return (
      <View style={styles.actions}>
        {actions.map(({ onPress, ...buttonProps }) => (
          <IconButton
            key={buttonProps.label}
            variant="filled"
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            {...buttonProps}
          />
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <View style={isRevealed && styles.revealed}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  revealed: { pointerEvents: 'none' },
});

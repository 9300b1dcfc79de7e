import type { ViewProps } from 'react-native';

interface AdjustableValue {
  label: string;
  min: number;
  max: number;
  value: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Returns the props that let a screen reader adjust a value that others set by dragging. */
export function getAdjustableProps(adjustable: AdjustableValue): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': adjustable.label,
    // The native accessibility range holds integers only.
    'aria-valuemin': Math.floor(adjustable.min),
    'aria-valuemax': Math.ceil(adjustable.max),
    'aria-valuenow': Math.round(adjustable.value),
    'aria-valuetext': adjustable.valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      adjustable.onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

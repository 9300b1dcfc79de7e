import type { IconName } from '@/components/ui/icon';

/** A command that a component presents as a button or a row. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export interface DatePickerProps {
  /** The initially selected calendar date, YYYY-MM-DD. */
  value: string;
  title: string;
  onConfirm: (date: string) => void;
  onDismiss: () => void;
}

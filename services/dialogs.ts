export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false if the dialog is cancelled or dismissed. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}

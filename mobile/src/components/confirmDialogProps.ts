export type ConfirmDialogProps = {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The caller hides the dialog in both callbacks. */
  onConfirm: () => void;
  onCancel: () => void;
};

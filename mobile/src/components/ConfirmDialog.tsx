import type { ReactNode } from 'react';
import Dialog from 'react-native-dialog';
import { t } from '../i18n';
import { useTheme } from '../theme';
import type { ConfirmDialogProps } from './confirmDialogProps';
import { useModalLayer } from './modalStack';

function OpenConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { colors } = useTheme();
  const { isPresented } = useModalLayer();
  if (!isPresented) return null;

  return (
    <Dialog.Container
      visible
      useNativeDriver
      onBackdropPress={() => onCancel()}
      onRequestClose={() => onCancel()}
    >
      <Dialog.Title>{title}</Dialog.Title>
      {message ? <Dialog.Description>{message}</Dialog.Description> : null}
      <Dialog.Button
        role="button"
        label={cancelLabel}
        color={colors.accent}
        onPress={() => onCancel()}
      />
      <Dialog.Button
        role="button"
        bold
        label={confirmLabel}
        color={destructive ? colors.danger : colors.accent}
        onPress={() => onConfirm()}
      />
    </Dialog.Container>
  );
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  return props.visible ? <OpenConfirmDialog {...props} /> : null;
}

import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  /** While busy the sheet stays open, so that a failure is seen. */
  busy?: boolean;
  busyLabel?: string;
  disabled?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  busy,
  busyLabel,
  disabled,
  error,
  children,
}: Props): ReactElement {
  const close = (): void => {
    if (!busy) onClose();
  };
  return (
    <Sheet visible={visible} onClose={close} title={title}>
      {message ? <Text>{message}</Text> : null}
      {children}
      <Notice kind="error" message={error} />
      <Stack>
        <Button
          label={confirmLabel}
          busy={busy}
          busyLabel={busyLabel}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="pale" disabled={busy} onPress={close} />
      </Stack>
    </Sheet>
  );
}

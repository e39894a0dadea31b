import type { PropsWithChildren, ReactElement } from 'react';
import type { Write } from '../../hooks/useWrite';
import { AppText } from './AppText';
import { Button, ButtonRow, type ButtonVariant } from './Button';
import { Stack } from './Layout';
import { WriteFailure } from './Messages';
import { Overlay } from './Overlay';

interface ConfirmationProps extends PropsWithChildren {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Of the write that confirming starts. */
  status?: Write['status'];
  onConfirm: () => void;
  onCancel: () => void;
}

/** The body of a question: what will happen, any fields, and the two answers. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'primary',
  isDisabled,
  status = 'idle',
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  return (
    <Stack gap="lg">
      {message !== undefined && <AppText tone="muted">{message}</AppText>}
      {children}
      <WriteFailure status={status} />
      <ButtonRow>
        <Button label={cancelLabel} onPress={onCancel} />
        <Button
          once
          label={confirmLabel}
          variant={variant}
          disabled={isDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Stack>
  );
}

export function ConfirmDialog({
  title,
  ...props
}: ConfirmationProps & { title: string }): ReactElement {
  return (
    <Overlay kind="dialog" title={title} onClose={props.onCancel}>
      <Confirmation {...props} />
    </Overlay>
  );
}

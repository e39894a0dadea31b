import { useState, type ReactElement } from 'react';
import { searchKey } from '../../domain/search';
import type { Write } from '../../hooks/useWrite';
import { ConfirmDialog } from './Confirmation';
import { TextField } from './TextField';

interface TypedDeleteDialogProps {
  title: string;
  message: string;
  write: Write;
  onCancel: () => void;
}

/** Guards the loss of a whole journal, which no run of stray taps may bring about. */
export function TypedDeleteDialog({ write, ...props }: TypedDeleteDialogProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <ConfirmDialog
      {...props}
      confirmLabel="Delete everything"
      variant="danger"
      isDisabled={searchKey(text) !== 'delete'}
      status={write.status}
      onConfirm={write.run}
    >
      <TextField
        label="Type DELETE to confirm"
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}

import { useState, type ReactElement } from 'react';
import { nameError, sameNameAs } from '../../domain/names';
import { useRenameItem } from '../../hooks/useListWrites';
import { Confirmation } from '../common/Confirmation';
import { TextField } from '../common/TextField';
import type { ItemStepProps } from './itemSteps';

export function RenameItem({ kind, item, others, onStep, onClose }: ItemStepProps): ReactElement {
  const [text, setText] = useState(item.name);
  const rename = useRenameItem(kind, item, onClose);
  const error = nameError(text);

  function handleSave(): void {
    if (error !== undefined) return;
    const isSame = sameNameAs(text);
    const holder = others.find(({ name }) => isSame(name));
    if (holder) onStep({ name: 'merge', into: holder });
    else rename.run(text);
  }

  return (
    <Confirmation
      confirmLabel="Save"
      status={rename.status}
      onConfirm={handleSave}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        label="Name"
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
    </Confirmation>
  );
}

import { useState, type ReactElement } from 'react';
import { useDeleteAll } from '../../hooks/useListWrites';
import { ListRow } from '../common/ListRow';
import { TypedDeleteDialog } from '../common/TypedDeleteDialog';

interface DeleteAllRowProps {
  onDeleted: () => void;
}

export function DeleteAllRow({ onDeleted }: DeleteAllRowProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleDeleted(): void {
    setIsDialogOpen(false);
    onDeleted();
  }

  return (
    <>
      <ListRow
        isDanger
        icon="trash-outline"
        label="Delete all data"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog onDeleted={handleDeleted} onCancel={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

interface DeleteAllDialogProps extends DeleteAllRowProps {
  onCancel: () => void;
}

/** Owns the mutation, so that its error status is reset when the dialog closes. */
function DeleteAllDialog({ onDeleted, onCancel }: DeleteAllDialogProps): ReactElement {
  const deleteAll = useDeleteAll(onDeleted);
  return (
    <TypedDeleteDialog
      title="Delete all data?"
      message="This deletes every attack, trigger, symptom and treatment. There is no backup, so it can't be undone."
      write={deleteAll}
      onCancel={onCancel}
    />
  );
}

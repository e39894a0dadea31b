import { useState, type ReactElement } from 'react';
import { useDeleteAll } from '../../hooks/useListWrites';
import { ListRow } from '../common/ListRow';
import { TypedDeleteDialog } from '../common/TypedDeleteDialog';

interface DeleteAllRowProps {
  onDeleted: () => void;
}

export function DeleteAllRow({ onDeleted }: DeleteAllRowProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const deleteAll = useDeleteAll(() => {
    setIsAsking(false);
    onDeleted();
  });

  return (
    <>
      <ListRow
        isDanger
        icon="trash-outline"
        label="Delete all data"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <TypedDeleteDialog
          title="Delete all data?"
          message="This deletes every attack, trigger, symptom and treatment. There is no backup, so it can't be undone."
          write={deleteAll}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

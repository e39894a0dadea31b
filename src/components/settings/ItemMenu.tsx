import type { ReactElement } from 'react';
import { useToggleHidden } from '../../hooks/useListWrites';
import { AppText } from '../common/AppText';
import { Divided } from '../common/Divided';
import { ListRow } from '../common/ListRow';
import { WriteFailure } from '../common/Messages';
import { describeItem } from './describeItem';
import type { ItemStepProps } from './itemSteps';

export function ItemMenu({ kind, item, others, onStep, onClose }: ItemStepProps): ReactElement {
  const toggleHidden = useToggleHidden(kind, item, onClose);
  return (
    <>
      <AppText size="small" tone="muted">
        {describeItem(item)}
      </AppText>
      <WriteFailure status={toggleHidden.status} />
      <Divided>
        <ListRow icon="create-outline" label="Rename" onPress={() => onStep({ name: 'rename' })} />
        {kind === 'treatment' && (
          <ListRow
            icon="medkit-outline"
            label="Change type"
            onPress={() => onStep({ name: 'type' })}
          />
        )}
        {others.length > 0 && (
          <ListRow
            icon="git-merge-outline"
            label="Merge"
            onPress={() => onStep({ name: 'pickTarget' })}
          />
        )}
        <ListRow
          once
          icon={item.hidden ? 'eye-outline' : 'eye-off-outline'}
          label={item.hidden ? 'Show again' : 'Hide'}
          onPress={toggleHidden.run}
        />
        <ListRow
          isDanger
          icon="trash-outline"
          label="Delete"
          onPress={() => onStep({ name: 'delete' })}
        />
      </Divided>
    </>
  );
}

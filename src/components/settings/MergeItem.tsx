import { useState, type ReactElement } from 'react';
import { findItems } from '../../domain/findItems';
import type { ListItem } from '../../hooks/useItems';
import { useMergeItem } from '../../hooks/useListWrites';
import { formatCount, joinPresent } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Confirmation } from '../common/Confirmation';
import { Divided } from '../common/Divided';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { SHORT_LIST, ShowAll } from '../common/ShowAll';
import { describeItem } from './describeItem';
import type { ItemStepProps } from './itemSteps';
import { typeLabel } from './TypeChooser';

export function PickMergeTarget({ kind, others, onStep }: ItemStepProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = findItems(others, query);

  return (
    <>
      {others.length > SHORT_LIST && (
        <SearchField value={query} placeholder={`Find a ${kind}`} onChange={setQuery} />
      )}
      {matches.length === 0 && <AppText tone="muted">No names match.</AppText>}
      <ShowAll values={matches}>
        {(shown) => (
          <Divided>
            {shown.map((into) => (
              <ListRow
                key={into.id}
                label={into.name}
                detail={describeItem(into)}
                endIcon="chevron-forward"
                onPress={() => onStep({ name: 'merge', into })}
              />
            ))}
          </Divided>
        )}
      </ShowAll>
    </>
  );
}

function typeOutcome(from: ListItem, into: ListItem): string | undefined {
  if (!from.type || from.type === into.type) return undefined;
  return into.type
    ? `The type stays ${typeLabel(into.type)}, not ${typeLabel(from.type)}.`
    : `${into.name} takes the type ${typeLabel(from.type)}.`;
}

export function ConfirmMerge({
  kind,
  item,
  into,
  attackCount,
  onClose,
}: ItemStepProps & { into: ListItem }): ReactElement {
  const merge = useMergeItem(kind, item, onClose);
  const message = joinPresent(
    [
      `${into.name} is already in your list and will replace ${item.name}.`,
      `This changes ${formatCount(attackCount, 'attack')} and can't be undone.`,
      typeOutcome(item, into),
      into.hidden && `${into.name} stays hidden.`,
    ],
    ' ',
  );
  return (
    <Confirmation
      message={message}
      confirmLabel="Merge"
      status={merge.status}
      onConfirm={() => merge.run(into)}
      onCancel={onClose}
    />
  );
}

import { memo, type ReactElement } from 'react';
import { ITEM_KINDS } from '../../constants/labels';
import { listChoices, narrowChoices, resolveName } from '../../domain/choices';
import { useItemsSnapshot, type ListItem } from '../../hooks/useItems';
import type { DraftActions } from '../../state/draft';
import type { ItemKind } from '../../types/journal';
import { Chip } from '../common/Chip';
import { Heading } from '../common/Heading';
import { Row, Stack } from '../common/Layout';
import { ErrorMessage } from '../common/Messages';
import { ShowAll } from '../common/ShowAll';
import { AddField } from './AddField';
import { Suggestions } from './Suggestions';

interface ItemFieldProps {
  kind: ItemKind;
  selected: readonly string[];
  touched: readonly string[];
  typed: string;
  error?: string;
  actions: DraftActions;
}

/** Picks from one of the personal lists, or adds to it. */
export function ItemField(props: ItemFieldProps): ReactElement {
  // Saving changes the use counts, which must not reorder the chips while the form is mounted.
  const items = useItemsSnapshot(props.kind);
  return (
    <Stack gap="sm">
      <Heading>{ITEM_KINDS[props.kind].label}</Heading>
      {items && <ItemChips {...props} items={items} />}
    </Stack>
  );
}

function ItemChips({
  kind,
  selected,
  touched,
  typed,
  error,
  actions,
  items,
}: ItemFieldProps & { items: ListItem[] }): ReactElement {
  const choices = listChoices(kind, items, touched);
  const { own, suggested } = narrowChoices(choices, error === undefined ? typed : '', selected);

  const handleChoose = (name: string, isWanted: boolean): void => {
    const lastDose = items.find((item) => item.name === name)?.lastDose ?? null;
    if (isWanted) actions.select(kind, name, lastDose);
    else actions.deselect(kind, name);
  };

  const handleAdd = (): void =>
    handleChoose(resolveName(kind, typed, [...items.map(({ name }) => name), ...touched]), true);

  const chipsFor = (names: readonly string[], isSuggestion: boolean): ReactElement[] =>
    names.map((name) => (
      <NameChip
        key={name}
        name={name}
        kind={kind}
        isSelected={selected.includes(name)}
        isSuggestion={isSuggestion}
        onChoose={handleChoose}
      />
    ));

  return (
    <>
      <ShowAll values={own} always={touched}>
        {(shown) => (
          <Row wrap>
            {chipsFor(shown, false)}
            <AddField
              kind={kind}
              text={typed}
              error={error}
              onType={(text) => actions.type(kind, text)}
              onAdd={handleAdd}
            />
          </Row>
        )}
      </ShowAll>
      {error !== undefined && <ErrorMessage message={error} />}
      <Suggestions>{chipsFor(suggested, true)}</Suggestions>
    </>
  );
}

interface NameChipProps {
  name: string;
  kind: ItemKind;
  isSelected: boolean;
  isSuggestion: boolean;
  onChoose: (name: string, isWanted: boolean) => void;
}

// "Show all" can draw hundreds of these, and a tap changes one.
const NameChip = memo(function NameChip({ name, kind, onChoose, ...look }: NameChipProps) {
  return (
    <Chip
      {...look}
      role="checkbox"
      label={name}
      once={kind === 'treatment'}
      onPress={() => onChoose(name, !look.isSelected)}
    />
  );
});

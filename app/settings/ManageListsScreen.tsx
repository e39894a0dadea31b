import { useState, type ReactElement } from 'react';
import { layout, Stack } from '../../src/components/common/Layout';
import { ScreenFrame } from '../../src/components/common/Screen';
import { Segments } from '../../src/components/common/Segments';
import { ItemList } from '../../src/components/settings/ItemList';
import { ITEM_KINDS, optionsOf } from '../../src/constants/labels';
import type { ItemKind } from '../../src/types/journal';
import type { StackProps } from '../routes';

export function ManageListsScreen({ navigation }: StackProps<'ManageLists'>): ReactElement {
  const [kind, setKind] = useState<ItemKind>('trigger');
  return (
    <ScreenFrame title="Manage lists" onBack={() => navigation.goBack()}>
      <Stack fill>
        <Stack style={layout.column}>
          <Segments label="List" options={optionsOf(ITEM_KINDS)} value={kind} onChange={setKind} />
        </Stack>
        <ItemList key={kind} kind={kind} />
      </Stack>
    </ScreenFrame>
  );
}

import { useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { ScreenFrame } from '../../src/components/common/Screen';
import { AttackList } from '../../src/components/history/AttackList';
import { LogControls, LogHeaderActions } from '../../src/components/history/LogControls';
import type { TabProps } from '../routes';
import { useInstantScrollToTop } from './useInstantScrollToTop';

export function LogScreen({ navigation }: TabProps<'Log'>): ReactElement {
  const listRef = useRef<FlatList>(null);
  useInstantScrollToTop(listRef);

  return (
    <ScreenFrame title="Log" actions={<LogHeaderActions />}>
      <LogControls onLogAttack={() => navigation.navigate('QuickLog')} />
      <AttackList listRef={listRef} onOpen={(id) => navigation.navigate('AttackDetail', { id })} />
    </ScreenFrame>
  );
}

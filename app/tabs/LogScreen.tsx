import type { ReactElement } from 'react';
import { ScreenFrame } from '../../src/components/common/Screen';
import { AttackList } from '../../src/components/history/AttackList';
import { LogControls, LogHeaderActions } from '../../src/components/history/LogControls';
import type { TabProps } from '../routes';

export function LogScreen({ navigation }: TabProps<'Log'>): ReactElement {
  return (
    <ScreenFrame title="Log" actions={<LogHeaderActions />}>
      <LogControls onLogAttack={() => navigation.navigate('QuickLog')} />
      <AttackList onOpen={(id) => navigation.navigate('AttackDetail', { id })} />
    </ScreenFrame>
  );
}

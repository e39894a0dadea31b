import type { ReactElement } from 'react';
import { Card } from '../../src/components/common/Card';
import { Divided } from '../../src/components/common/Divided';
import { GroupHeading } from '../../src/components/common/Heading';
import { ListRow } from '../../src/components/common/ListRow';
import { Screen } from '../../src/components/common/Screen';
import { Segments } from '../../src/components/common/Segments';
import { DeleteAllRow } from '../../src/components/settings/DeleteAllRow';
import { SeverityLegend } from '../../src/components/settings/SeverityLegend';
import { StatementCard } from '../../src/components/settings/StatementCard';
import { optionsOf } from '../../src/constants/labels';
import { APPEARANCES } from '../../src/constants/themes';
import { useClock } from '../../src/contexts/ClockContext';
import { useAppearance } from '../../src/contexts/ThemeContext';
import type { TabProps } from '../routes';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactElement {
  const { appearance, choose } = useAppearance();
  const { uses24Hour } = useClock();

  return (
    <Screen title="Settings">
      <GroupHeading>Appearance</GroupHeading>
      <Segments
        label="Appearance"
        options={optionsOf(APPEARANCES)}
        value={appearance}
        onChange={choose}
      />

      <GroupHeading>Journal</GroupHeading>
      <Card variant="rows">
        <Divided>
          <ListRow
            icon="list-outline"
            label="Manage lists"
            endIcon="chevron-forward"
            onPress={() => navigation.navigate('ManageLists')}
          />
          <ListRow
            icon="time-outline"
            label="Time format"
            detail={`${uses24Hour ? 24 : 12}-hour, from device`}
          />
        </Divided>
      </Card>

      <GroupHeading>Severity colours</GroupHeading>
      <SeverityLegend />

      <GroupHeading>Privacy</GroupHeading>
      <StatementCard icon="shield-checkmark-outline" title="Your data stays on this device">
        Lowlight has no account, no ads and no tracking, and never uses the network. Your journal is
        not backed up by the app: if you remove the app, or lose or replace this device, the journal
        is gone.
      </StatementCard>
      <Card variant="rows">
        <Divided>
          <ListRow
            icon="information-circle-outline"
            label="About Lowlight"
            endIcon="chevron-forward"
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllRow onDeleted={() => navigation.navigate('Log')} />
        </Divided>
      </Card>
    </Screen>
  );
}

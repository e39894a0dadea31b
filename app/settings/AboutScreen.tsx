import type { ReactElement } from 'react';
import config from '../../app.json';
import { Card } from '../../src/components/common/Card';
import { Divided } from '../../src/components/common/Divided';
import { ListRow } from '../../src/components/common/ListRow';
import { Screen } from '../../src/components/common/Screen';
import { StatementCard } from '../../src/components/settings/StatementCard';
import type { StackProps } from '../routes';

export function AboutScreen({ navigation }: StackProps<'About'>): ReactElement {
  return (
    <Screen title="About Lowlight" onBack={() => navigation.goBack()}>
      <StatementCard icon="moon-outline" title="A private migraine journal">
        Lowlight records attacks in seconds and counts what you log with them. A trigger that is
        logged often is not proven to be a cause.
      </StatementCard>
      <StatementCard icon="medkit-outline" title="No medical advice">
        Lowlight gives no medical advice and makes no diagnosis. Talk to a doctor about your
        headaches and medicines. Get urgent help for a sudden, very severe headache, or one with
        weakness, confusion, fever or a stiff neck.
      </StatementCard>
      <Card variant="rows">
        <Divided>
          <ListRow icon="pricetag-outline" label="Version" detail={config.expo.version} />
          <ListRow
            icon="code-slash-outline"
            label="Open-source licences"
            endIcon="chevron-forward"
            onPress={() => navigation.navigate('Licences')}
          />
        </Divided>
      </Card>
    </Screen>
  );
}

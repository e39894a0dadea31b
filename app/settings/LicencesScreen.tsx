import type { ReactElement } from 'react';
import { Screen } from '../../src/components/common/Screen';
import { LicenceCard } from '../../src/components/settings/LicenceCard';
import licences from '../../src/constants/licences.json';
import type { StackProps } from '../routes';

export function LicencesScreen({ navigation }: StackProps<'Licences'>): ReactElement {
  return (
    <Screen title="Licences" onBack={() => navigation.goBack()}>
      {licences.map((licence) => (
        <LicenceCard key={licence.text} {...licence} />
      ))}
    </Screen>
  );
}

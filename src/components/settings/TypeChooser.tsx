import type { ReactElement } from 'react';
import { View } from 'react-native';
import { optionsOf, TREATMENT_TYPES } from '../../constants/labels';
import { useSetTreatmentType } from '../../hooks/useListWrites';
import type { TreatmentType } from '../../types/journal';
import { Divided } from '../common/Divided';
import { ListRow } from '../common/ListRow';
import { WriteFailure } from '../common/Messages';

const NO_TYPE = { value: null, label: 'No type', examples: 'Not counted in medicine days' };

export function typeLabel(type: TreatmentType | null): string {
  return (type === null ? NO_TYPE : TREATMENT_TYPES[type]).label;
}

interface TypeChooserProps {
  treatmentId: string;
  current: TreatmentType | null;
  onDone: () => void;
}

export function TypeChooser({ treatmentId, current, onDone }: TypeChooserProps): ReactElement {
  const setType = useSetTreatmentType(treatmentId, onDone);
  return (
    <>
      <WriteFailure status={setType.status} />
      <View role="radiogroup" aria-label="Type">
        <Divided>
          {[...optionsOf(TREATMENT_TYPES), NO_TYPE].map(({ value, label, examples }) => (
            <ListRow
              key={label}
              role="radio"
              aria-checked={value === current}
              label={label}
              detail={examples}
              endIcon={value === current ? 'radio-button-on' : 'radio-button-off'}
              onPress={() => setType.run(value)}
            />
          ))}
        </Divided>
      </View>
    </>
  );
}

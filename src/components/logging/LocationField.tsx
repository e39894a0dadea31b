import type { ReactElement } from 'react';
import { LOCATIONS, optionsOf } from '../../constants/labels';
import type { PainLocation } from '../../types/journal';
import { Chip } from '../common/Chip';
import { Heading } from '../common/Heading';
import { Row, Stack } from '../common/Layout';

interface LocationFieldProps {
  value: PainLocation[];
  onChange: (locations: PainLocation[]) => void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactElement {
  const handleToggle = (location: PainLocation): void =>
    onChange(
      value.includes(location) ? value.filter((other) => other !== location) : [...value, location],
    );

  return (
    <Stack gap="sm">
      <Heading>Location</Heading>
      <Row wrap>
        {optionsOf(LOCATIONS).map(({ value: location, label }) => (
          <Chip
            key={location}
            role="checkbox"
            label={label}
            isSelected={value.includes(location)}
            onPress={() => handleToggle(location)}
          />
        ))}
      </Row>
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { SEVERITY } from '../../constants/limits';
import { SPACE } from '../../constants/tokens';
import { StyleSheet } from 'react-native';
import { useParts } from '../../contexts/PartsContext';
import { useTheme } from '../../contexts/ThemeContext';
import { bandOf, clampSeverity } from '../../domain/severity';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Row, Stack } from '../common/Layout';
import { SeverityReadout, SeverityStep } from './SeverityControls';

interface SeverityFieldProps {
  value: number;
  onChange: (severity: number) => void;
}

export function SeverityField({ value, onChange }: SeverityFieldProps): ReactElement {
  const { Slider, device } = useParts();
  const { colors } = useTheme();

  function handleSlide(position: number): void {
    device.haptic('choice');
    onChange(clampSeverity(position));
  }

  const handleStep = (step: number): void => onChange(value + step);

  return (
    <Card style={styles.card}>
      <Row wrap spread>
        <Heading>Severity</Heading>
        <SeverityReadout severity={value} />
      </Row>
      <Row gap="md">
        <SeverityStep severity={value} step={-1} onStep={handleStep} />
        <Stack fill>
          <Slider
            label="Severity"
            value={value}
            min={SEVERITY.min}
            max={SEVERITY.max}
            color={colors[bandOf(value)]}
            onChange={handleSlide}
          />
        </Stack>
        <SeverityStep severity={value} step={1} onStep={handleStep} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.sm },
});

import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SEVERITY_BANDS } from '../../constants/labels';
import { LINE, RADIUS, SIZE } from '../../constants/tokens';
import { useParts } from '../../contexts/PartsContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { bandOf, clampSeverity } from '../../domain/severity';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';

interface SeverityProps {
  severity: number;
}

export function spokenSeverity(severity: number): string {
  return `${severity}, ${SEVERITY_BANDS[bandOf(severity)].label}`;
}

export function SeverityReadout({ severity }: SeverityProps): ReactElement {
  const styles = useStyles();
  const band = bandOf(severity);
  return (
    <Row wrap style={styles.readout}>
      <AppText weight="semibold" tone={band}>
        {SEVERITY_BANDS[band].label}
      </AppText>
      <AppText size="display" weight="bold" tone={band}>
        {severity}
      </AppText>
    </Row>
  );
}

interface SeverityStepProps extends SeverityProps {
  step: 1 | -1;
  onStep: (step: number) => void;
}

export function SeverityStep({ severity, step, onStep }: SeverityStepProps): ReactElement {
  const { device } = useParts();
  const styles = useStyles();
  const next = clampSeverity(severity + step);

  function handlePress(): void {
    device.haptic('choice');
    AccessibilityInfo.announceForAccessibility(spokenSeverity(next));
    onStep(step);
  }

  return (
    <IconButton
      label={step > 0 ? 'Increase severity' : 'Decrease severity'}
      icon={step > 0 ? 'add' : 'remove'}
      tone="text"
      disabled={next === severity}
      onPress={handlePress}
      style={styles.step}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  readout: { justifyContent: 'center' },
  step: {
    minWidth: SIZE.button,
    minHeight: SIZE.button,
    borderRadius: RADIUS.button,
    borderWidth: LINE.thin,
    borderColor: colors.outline,
  },
}));

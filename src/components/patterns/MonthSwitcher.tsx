import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { selectMonth } from '../../state/browsing';
import { useSelectedMonth } from '../../hooks/useReports';
import type { Month } from '../../types/journal';
import { formatMonth } from '../../utils/dateFormats';
import { monthOf, shiftMonth } from '../../utils/time';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';

interface MonthSwitcherProps {
  /** The month of the figures on the screen, which the title never runs ahead of. */
  shown: Month | undefined;
}

export function MonthSwitcher({ shown }: MonthSwitcherProps): ReactElement {
  const current = monthOf(useToday());
  const selected = useSelectedMonth();

  function handleStep(step: number): void {
    const month = shiftMonth(selected, step);
    selectMonth(month < current ? month : null);
    AccessibilityInfo.announceForAccessibility(formatMonth(month));
  }

  return (
    <Row spread>
      <IconButton
        label="Previous month"
        icon="chevron-back"
        tone="goldText"
        onPress={() => handleStep(-1)}
      />
      <AppText role="heading" aria-level={2} size="heading" weight="semibold" align="center">
        {formatMonth(shown ?? selected)}
      </AppText>
      <IconButton
        label="Next month"
        icon="chevron-forward"
        tone="goldText"
        disabled={selected === current}
        onPress={() => handleStep(1)}
      />
    </Row>
  );
}

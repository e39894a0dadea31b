import type { ReactElement } from 'react';
import { LINE, RADIUS, SPACE } from '../../constants/tokens';
import { useClock } from '../../contexts/ClockContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { useItems } from '../../hooks/useItems';
import { showWholeLog, type LogFilter } from '../../state/browsing';
import { formatMonth } from '../../utils/dateFormats';
import { joinPresent } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layout, Row } from '../common/Layout';

interface FilterBarProps {
  filter: LogFilter;
}

export function FilterBar({ filter }: FilterBarProps): ReactElement {
  const styles = useStyles();
  const { formats } = useClock();
  const triggers = useItems('trigger');
  const description =
    filter.kind === 'day'
      ? `Attacks on ${formats.fullDate(filter.day)}`
      : joinPresent(
          [triggers?.find(({ id }) => id === filter.triggerId)?.name, formatMonth(filter.month)],
          ' · ',
        );

  return (
    <Row style={styles.bar}>
      <Icon name="funnel-outline" size="small" tone="goldText" />
      <AppText size="small" weight="medium" tone="goldText" style={layout.fill}>
        {description}
      </AppText>
      <IconButton label="Clear filter" icon="close" tone="goldText" onPress={showWholeLog} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: LINE.thin,
    borderColor: colors.goldLine,
    backgroundColor: colors.selected,
  },
}));

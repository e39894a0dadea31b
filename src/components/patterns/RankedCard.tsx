import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import type { RankedItem } from '../../domain/rankings';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { ShowAll } from '../common/ShowAll';
import { Tappable } from '../common/Tappable';

interface RankedCardProps {
  title: string;
  subtitle: string;
  items: readonly RankedItem[];
  limit?: number;
  onOpen?: (id: string) => void;
}

export function RankedCard({
  title,
  subtitle,
  items,
  limit = 20,
  onOpen,
}: RankedCardProps): ReactElement {
  if (items.length === 0) return <Card title={title} subtitle="None logged." />;
  return (
    <Card title={title} subtitle={subtitle}>
      <View>
        <ShowAll values={items} limit={limit}>
          {(shown) => shown.map((item) => <RankedRow key={item.id} {...item} onOpen={onOpen} />)}
        </ShowAll>
      </View>
    </Card>
  );
}

function RankedRow({
  id,
  name,
  count,
  percent,
  onOpen,
}: RankedItem & Pick<RankedCardProps, 'onOpen'>): ReactElement {
  const styles = useStyles();
  const spoken = `${name}: ${count} (${percent}%)`;
  const content = (
    <Row gap="md" style={styles.row}>
      <Stack fill gap="sm">
        <Row wrap spread gap="xs">
          <AppText>{name}</AppText>
          <AppText tone="muted">
            <AppText weight="bold">{count}</AppText> ({percent}%)
          </AppText>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Stack>
      {onOpen && <Icon name="chevron-forward" size="small" />}
    </Row>
  );

  return onOpen ? (
    <Tappable aria-label={spoken} onPress={() => onOpen(id)}>
      {content}
    </Tappable>
  ) : (
    <Figure spoken={spoken}>{content}</Figure>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: SPACE.sm },
  track: { borderRadius: RADIUS.mark, backgroundColor: colors.raised },
  bar: {
    height: SIZE.dot,
    minWidth: SIZE.dot,
    borderRadius: RADIUS.mark,
    backgroundColor: colors.goldLine,
  },
}));

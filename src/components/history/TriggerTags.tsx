import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import type { ItemRef } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

const SHOWN = 3;

interface TriggerTagsProps {
  triggers: readonly ItemRef[];
}

export function TriggerTags({ triggers }: TriggerTagsProps): ReactNode {
  const styles = useStyles();
  if (triggers.length === 0) return null;

  const rest = triggers.length - SHOWN;
  const tags =
    rest > 0 ? [...triggers.slice(0, SHOWN), { id: 'rest', name: `+${rest}` }] : triggers;
  return (
    <Row wrap gap="xs">
      {tags.map(({ id, name }) => (
        <AppText key={id} size="caption" tone="muted" style={styles.tag}>
          {name}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tag: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.raised,
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useAppearance } from '../../contexts/ThemeContext';
import { isLogFilter, showInLog, showWholeLog, useBrowsing } from '../../state/browsing';
import { IconButton } from '../common/IconButton';
import { layout, Row, Stack } from '../common/Layout';
import { SearchField } from '../common/SearchField';
import { LogAttackButton } from '../logging/LogAttackButton';
import { FilterBar } from './FilterBar';

const search = (query: string): void => showInLog({ kind: 'search', query });

export function LogHeaderActions(): ReactElement {
  const isSearching = useBrowsing(({ logView }) => logView.kind === 'search');
  const { appearance, toggleDim } = useAppearance();
  const isDim = appearance === 'dim';

  return (
    <Row gap="xs" style={styles.actions}>
      {!isSearching && (
        <IconButton label="Search" icon="search-outline" onPress={() => search('')} />
      )}
      <IconButton
        role="switch"
        aria-checked={isDim}
        label="Dim screen"
        icon={isDim ? 'moon' : 'moon-outline'}
        tone={isDim ? 'goldText' : 'muted'}
        onPress={toggleDim}
      />
    </Row>
  );
}

interface LogControlsProps {
  onLogAttack: () => void;
}

/** What stays above the list while it scrolls. */
export function LogControls({ onLogAttack }: LogControlsProps): ReactElement {
  const view = useBrowsing((state) => state.logView);
  return (
    <Stack gap="sm" style={[layout.column, styles.controls]}>
      <LogAttackButton onReady={onLogAttack} />
      {view.kind === 'search' && (
        <SearchField
          value={view.query}
          placeholder="Search notes and names"
          onChange={search}
          onClose={showWholeLog}
        />
      )}
      {isLogFilter(view) && <FilterBar filter={view} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -SPACE.sm },
  controls: { paddingBottom: SPACE.sm },
});

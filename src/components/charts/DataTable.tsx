import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { LINE, SPACE } from '../../constants/tokens';
import { makeStyles } from '../../contexts/ThemeContext';
import { useWidest } from '../../hooks/useWidest';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

export interface TableData {
  label: string;
  columns: readonly string[];
  /** Displayed instead of `columns`, which remain in each row's accessible name. */
  shortColumns?: readonly string[];
  /** The first cell of each row names it. */
  rows: readonly (readonly (string | number)[])[];
}

function spokenRow(
  columns: TableData['columns'],
  [name, ...values]: TableData['rows'][number],
): string {
  return `${name ?? ''}: ${values.map((value, index) => `${columns[index + 1] ?? ''} ${value}`).join(', ')}`;
}

/** Scrolls sideways when large text or long names make it wider than its card. */
export function DataTable({ label, columns, shortColumns, rows }: TableData): ReactElement {
  const styles = useStyles();
  const [widths, handleCellLayout] = useWidest();

  const cellsOf = (row: TableData['rows'][number], isHeader: boolean): ReactElement[] =>
    row.map((text, column) => (
      <View
        key={column}
        role={isHeader ? 'columnheader' : 'cell'}
        style={column === 0 ? styles.name : styles.value}
      >
        <View style={{ width: widths[column] }} />
        <AppText
          size="small"
          tone={isHeader ? 'muted' : 'text'}
          onLayout={(event) => handleCellLayout(column, event)}
        >
          {text}
        </AppText>
      </View>
    ));

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.grow}
    >
      <View role="table" aria-label={label} style={styles.grow}>
        <Row role="row" gap="md" style={styles.header}>
          {cellsOf(shortColumns ?? columns, true)}
        </Row>
        {rows.map((row) => (
          <Row
            key={row[0]}
            accessible
            role="row"
            aria-label={spokenRow(columns, row)}
            gap="md"
            style={styles.row}
          >
            {cellsOf(row, false)}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grow: { flexGrow: 1 },
  header: { paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm, borderTopWidth: LINE.thin, borderTopColor: colors.edge },
  name: { flexGrow: 1, alignItems: 'flex-start' },
  value: { flexGrow: 1, alignItems: 'flex-end' },
}));

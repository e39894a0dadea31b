import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Stack } from '../common/Layout';
import { TextButton } from '../common/TextButton';
import { DataTable, type TableData } from './DataTable';

export function ChartOrTable({ children, ...table }: PropsWithChildren<TableData>): ReactElement {
  const [isTable, setIsTable] = useState(false);
  return (
    <Stack gap="none">
      {isTable ? <DataTable {...table} /> : children}
      <TextButton
        small
        label={isTable ? 'View as chart' : 'View as table'}
        accessibilityHint={table.label}
        onPress={() => setIsTable(!isTable)}
        style={styles.toggle}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-end', marginBottom: -SPACE.md },
});

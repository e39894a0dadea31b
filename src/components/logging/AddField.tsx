import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE } from '../../constants/tokens';
import { nameError } from '../../domain/names';
import type { ItemKind } from '../../types/journal';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Input } from '../common/TextField';

interface AddFieldProps {
  kind: ItemKind;
  text: string;
  error?: string;
  onType: (text: string) => void;
  onAdd: () => void;
}

/** Sits among chips like one of them, and takes a line of its own once it has text. */
export function AddField({ kind, text, error, onType, onAdd }: AddFieldProps): ReactElement {
  const isEmpty = text === '';

  function handleAdd(): void {
    if (nameError(text) === undefined) onAdd();
  }

  return (
    <Row style={isEmpty ? styles.resting : styles.typing}>
      <Input
        label={`Add ${kind}`}
        placeholder="+ Add"
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={onType}
        onSubmitEditing={handleAdd}
        style={[styles.input, isEmpty && styles.dashed]}
      />
      {!isEmpty && (
        <Button once label="+ Add" variant="secondary" onPress={handleAdd} style={styles.button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  resting: { flexGrow: 1, width: 3 * SIZE.target },
  typing: { width: '100%' },
  input: { flex: 1, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
  dashed: { borderStyle: 'dashed', backgroundColor: 'transparent', fontSize: TYPE.small },
  button: { minHeight: SIZE.target, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
});

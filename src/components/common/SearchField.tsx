import type { ReactElement } from 'react';
import { cleanLine, lengthError } from '../../domain/text';
import { IconButton } from './IconButton';
import { layout, Row, Stack } from './Layout';
import { ErrorMessage } from './Messages';
import { Input } from './TextField';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange: (query: string) => void;
  /** For a field that was opened on request, which also takes the focus. */
  onClose?: () => void;
}

export function SearchField({
  value,
  placeholder,
  onChange,
  onClose,
}: SearchFieldProps): ReactElement {
  const error = lengthError(cleanLine(value), 'search');
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Input
          label="Search"
          value={value}
          error={error}
          placeholder={placeholder}
          onChangeText={onChange}
          autoFocus={onClose !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={layout.fill}
        />
        {onClose && <IconButton label="Close search" icon="close" onPress={onClose} />}
      </Row>
      {error !== undefined && <ErrorMessage message={error} />}
    </Stack>
  );
}

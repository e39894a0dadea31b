import { useState, type ReactNode } from 'react';
import type { ItemRef } from '../../types/journal';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Row, Stack } from '../common/Layout';
import { Overlay } from '../common/Overlay';
import { ShowAll } from '../common/ShowAll';
import { TypeChooser } from '../settings/TypeChooser';

interface UntypedNoteProps {
  treatments: readonly ItemRef[];
}

export function UntypedNote({ treatments }: UntypedNoteProps): ReactNode {
  const [chosen, setChosen] = useState<ItemRef | null>(null);
  if (treatments.length === 0) return null;

  const handleClose = (): void => setChosen(null);
  return (
    <Stack gap="sm">
      <AppText size="small" tone="muted">
        Not counted in medicine days. Tap to set a type:
      </AppText>
      <ShowAll values={treatments} limit={6}>
        {(shown) => (
          <Row wrap>
            {shown.map((treatment) => (
              <Chip
                key={treatment.id}
                label={treatment.name}
                onPress={() => setChosen(treatment)}
              />
            ))}
          </Row>
        )}
      </ShowAll>
      {chosen && (
        <Overlay kind="sheet" title={`Type of ${chosen.name}`} onClose={handleClose}>
          <TypeChooser treatmentId={chosen.id} current={null} onDone={handleClose} />
        </Overlay>
      )}
    </Stack>
  );
}

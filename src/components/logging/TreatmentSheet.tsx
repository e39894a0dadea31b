import { useState, type ReactElement, type ReactNode } from 'react';
import { listChoices, narrowChoices, resolveName } from '../../domain/choices';
import { cleanLine, lengthError } from '../../domain/text';
import { useRecentUses } from '../../hooks/useAttacks';
import { useTakeNow } from '../../hooks/useAttackWrites';
import { useItems } from '../../hooks/useItems';
import { formatCount, joinPresent } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Divided } from '../common/Divided';
import { Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { ErrorMessage, WriteFailure } from '../common/Messages';
import { Overlay } from '../common/Overlay';
import { ShowAll } from '../common/ShowAll';
import { AddField } from './AddField';
import { Suggestions } from './Suggestions';

function formatRecentUses(recentCount = 0, untimedCount = 0): string {
  if (recentCount + untimedCount === 0) return 'None in the past 24 h';
  return joinPresent(
    [
      recentCount > 0 && `${formatCount(recentCount, 'use')} in the past 24 h`,
      untimedCount > 0 && `${formatCount(untimedCount, 'use')} with no time`,
    ],
    ', ',
  );
}

interface TreatmentSheetProps {
  attackId: string;
  onClose: () => void;
}

export function TreatmentSheet({ attackId, onClose }: TreatmentSheetProps): ReactNode {
  const treatments = useItems('treatment');
  const recentUses = useRecentUses();
  const take = useTakeNow(attackId, onClose);
  const [typed, setTyped] = useState('');
  // A sheet that grew as it loaded would move a medicine under the finger.
  if (!treatments || !recentUses) return null;

  const byName = new Map(treatments.map((treatment) => [treatment.name, treatment]));
  const error = lengthError(cleanLine(typed), 'name');
  const { own, suggested } = narrowChoices(
    listChoices('treatment', treatments),
    error === undefined ? typed : '',
  );

  const handleTake = (name: string): void =>
    take.run({ name, dose: byName.get(name)?.lastDose ?? null });

  const renderRow = (name: string): ReactElement => {
    const treatment = byName.get(name);
    const recentCount = treatment && recentUses.recentCounts.get(treatment.id);
    const untimedCount = treatment && recentUses.untimedCounts.get(treatment.id);
    const recentUseText = formatRecentUses(recentCount, untimedCount);
    return (
      <ListRow
        key={name}
        once
        label={name}
        detail={joinPresent([treatment?.lastDose, recentUseText], ' · ')}
        endIcon="add-circle-outline"
        onPress={() => handleTake(name)}
      />
    );
  };

  return (
    <Overlay kind="sheet" title="Add treatment" onClose={onClose}>
      <AppText size="small" tone="muted">
        Tap one to record it as taken now.
      </AppText>
      <WriteFailure status={take.status} />
      {own.length > 0 && (
        <ShowAll values={own}>{(shown) => <Divided>{shown.map(renderRow)}</Divided>}</ShowAll>
      )}
      <Suggestions>
        {suggested.map((name) => (
          <Chip key={name} once isSuggestion label={name} onPress={() => handleTake(name)} />
        ))}
      </Suggestions>
      <Row>
        <AddField
          kind="treatment"
          text={typed}
          error={error}
          onType={setTyped}
          onAdd={() => handleTake(resolveName('treatment', typed, [...byName.keys()]))}
        />
      </Row>
      {error !== undefined && <ErrorMessage message={error} />}
    </Overlay>
  );
}

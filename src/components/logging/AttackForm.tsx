import { useDeferredValue, useState, type ReactElement } from 'react';
import { messageFor, type Field } from '../../domain/validation';
import type { AttackFormModel } from '../../hooks/useAttackForm';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { DetailFields } from './DetailFields';
import { EndField } from './EndField';
import { FormScroll } from './FormScroll';
import { ItemField } from './ItemField';
import { LocationField } from './LocationField';
import { SaveBar } from './SaveBar';
import { SeverityField } from './SeverityField';
import { StartField } from './StartField';

const QUICK_FIELDS: readonly Field[] = ['severity', 'start', 'end', 'trigger'];

interface AttackFormProps {
  form: AttackFormModel;
}

/** Quick log for a new attack, and the same fields laid open for an existing one. */
export function AttackForm({ form }: AttackFormProps): ReactElement {
  const { draft, initial, typed, touched, errors, timeNotices, actions } = form;
  const isQuick = initial.id === undefined;
  const [showsDetails, setShowsDetails] = useState(!isQuick);
  // The edit form's detail fields start off screen, so they mount in a second render.
  const isFirstRenderDone = useDeferredValue(true, false);
  // An error must never be folded out of sight.
  const hasErrorInDetails = errors.some(({ field }) => !QUICK_FIELDS.includes(field));

  // For an attack that starts now the end is a detail. For any other it belongs under the start.
  const endError = messageFor(errors, 'end');
  const isEndInUse = draft.endAt !== null || endError !== undefined;
  const isEndUnderStart =
    !isQuick || draft.startAt < initial.startAt || (isEndInUse && !showsDetails);
  const endField = (
    <EndField
      startAt={draft.startAt}
      endAt={draft.endAt}
      error={endError}
      notices={timeNotices}
      onChange={(endAt) => actions.change({ endAt })}
    />
  );

  return (
    <FormScroll refusals={form.refusals} footer={<SaveBar form={form} offersOngoing={isQuick} />}>
      <Stack gap="sm">
        <SeverityField
          value={draft.severity}
          onChange={(severity) => actions.change({ severity })}
        />
        <StartField
          value={draft.startAt}
          error={messageFor(errors, 'start')}
          hasShortcuts={isQuick}
          onChange={(startAt) => actions.change({ startAt })}
        />
        {isEndUnderStart && endField}
      </Stack>
      <LocationField
        value={draft.locations}
        onChange={(locations) => actions.change({ locations })}
      />
      <ItemField
        kind="trigger"
        selected={draft.triggers}
        touched={touched.trigger}
        typed={typed.trigger}
        error={messageFor(errors, 'trigger')}
        actions={actions}
      />
      {isQuick && (
        <Tappable
          once
          aria-expanded={showsDetails}
          onPress={() => setShowsDetails(!showsDetails || hasErrorInDetails)}
        >
          <Row spread>
            <AppText weight="semibold" tone="goldText">
              More details
            </AppText>
            <Icon name={showsDetails ? 'chevron-up' : 'chevron-down'} tone="goldText" />
          </Row>
        </Tappable>
      )}
      {showsDetails && !isEndUnderStart && endField}
      {showsDetails && isFirstRenderDone && <DetailFields form={form} />}
    </FormScroll>
  );
}

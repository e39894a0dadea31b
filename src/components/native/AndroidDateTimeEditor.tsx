import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useClock } from '../../contexts/ClockContext';
import type { DateTimeEditorProps } from '../../contexts/PartsContext';

/** Android has no picker for both, so its date dialog leads on to its time dialog. */
export function AndroidDateTimeEditor({
  value,
  onChange,
  onDone,
  onCancel,
}: DateTimeEditorProps): null {
  const { uses24Hour, firstWeekday } = useClock();

  const open = useEffectEvent(() => {
    const ask = (mode: 'date' | 'time', from: Date, onPicked: (picked: Date) => void): void =>
      DateTimePickerAndroid.open({
        mode,
        value: from,
        is24Hour: uses24Hour,
        firstDayOfWeek: firstWeekday,
        onValueChange: (_, picked) => onPicked(picked),
        onDismiss: onCancel,
        onError: onCancel,
      });

    ask('date', new Date(value), (date) =>
      ask('time', date, (dateAndTime) => {
        onChange(dateAndTime.getTime());
        onDone();
      }),
    );
  });

  useEffect(() => open(), []);
  return null;
}

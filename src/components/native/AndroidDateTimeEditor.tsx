import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useClock } from '../../contexts/ClockContext';
import type { DateTimeEditorProps } from '../../contexts/PartsContext';

type DialogMode = 'date' | 'time';

/** Opens the date dialog and then the time dialog, because Android has no `datetime` mode. */
export function AndroidDateTimeEditor({
  value,
  onChange,
  onDone,
  onCancel,
}: DateTimeEditorProps): null {
  const { uses24Hour, firstWeekday } = useClock();

  const startEditing = useEffectEvent(() => {
    let isMounted = true;
    let activeMode: DialogMode | undefined;

    function openDialog(mode: DialogMode, initial: Date, onConfirm: (date: Date) => void): void {
      function handleClose(selected?: Date): void {
        if (!isMounted) return;
        activeMode = undefined;
        if (selected) onConfirm(selected);
        else onCancel();
      }

      activeMode = mode;
      DateTimePickerAndroid.open({
        mode,
        value: initial,
        is24Hour: uses24Hour,
        firstDayOfWeek: firstWeekday,
        onValueChange: (_, selected) => handleClose(selected),
        onDismiss: () => handleClose(),
        onError: () => handleClose(),
      });
    }

    openDialog('date', new Date(value), (date) =>
      openDialog('time', date, (dateTime) => {
        onChange(dateTime.getTime());
        onDone();
      }),
    );

    // The Activity owns the dialog, which stays open after unmount unless it is dismissed.
    return () => {
      isMounted = false;
      if (activeMode) void DateTimePickerAndroid.dismiss(activeMode);
    };
  });

  useEffect(() => startEditing(), []);
  return null;
}

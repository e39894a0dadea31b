import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useClock } from '../contexts/ClockContext';
import { useParts } from '../contexts/PartsContext';
import { useOpenForms } from '../state/openForms';

/** On Hermes, Date keeps the zone that the app started in, and only a reload moves it. */
export function useReloadOnZoneChange(): void {
  const { device } = useParts();
  const { timeZone } = useClock();
  const [zoneAtLaunch] = useState(timeZone);
  const openForms = useOpenForms();
  const writes = useIsMutating();
  const isDue = timeZone !== zoneAtLaunch && openForms === 0 && writes === 0;

  useEffect(() => {
    if (isDue) device.reload();
  }, [device, isDue]);
}

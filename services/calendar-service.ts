import { toCalendarDate } from '@openside/domain';

import type { Unsubscribe } from '@/platform/device';

import type { ServiceContext } from './service-context';

const CHECK_INTERVAL_MS = 60_000;

/** Keeps `today` equal to the device's calendar date. Timers stop in the background. */
export function watchCalendarDate({ adapters, stores }: ServiceContext): Unsubscribe {
  function updateToday(): void {
    const today = toCalendarDate(adapters.clock.getTime());
    if (today !== stores.calendar.getState().today) stores.calendar.setState({ today });
  }

  const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
  const unsubscribe = adapters.appState.subscribe(updateToday);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

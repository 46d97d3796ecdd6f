import type { CalendarDate } from '@openside/domain';
import { useStore } from 'zustand';

import { useServices } from './use-services';

export function useToday(): CalendarDate {
  return useStore(useServices().stores.calendar, (state) => state.today);
}

import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useServices } from '@/contexts/ServicesContext';
import { SECOND_MS } from '@/domain/duration';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export type Clock = {
  now: number;
  /** Follows the phone's 12 or 24 hour setting. */
  formatTime: (timeMs: number) => string;
};

export function useClock(): Clock {
  const { system } = useServices();
  const readClock = () => ({ now: system.getTime(), uses24HourClock: system.uses24HourClock() });
  const { data } = useQuery({
    queryKey: ['clock'],
    queryFn: readClock,
    initialData: readClock,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return {
    now: data.now,
    formatTime: (timeMs) => format(timeMs, data.uses24HourClock ? 'H:mm' : 'h:mm a'),
  };
}

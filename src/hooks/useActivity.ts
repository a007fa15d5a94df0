import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';

import { useServices } from '@/contexts/ServicesContext';

export function useTodayEventCountQuery(): UseQueryResult<number> {
  const { activity, system } = useServices();
  return useQuery({
    queryKey: ['todayEventCount'],
    queryFn: () => activity.countEventsSince(startOfDay(system.getTime()).getTime()),
  });
}

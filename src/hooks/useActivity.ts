import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';

import { useServices } from '@/contexts/ServicesContext';
import type { ActivityEvent } from '@/domain/activity';
import type { BatteryReport, FilterZone } from '@/services/ActivityService';

type Activity = {
  events: ActivityEvent[];
  filterZones: FilterZone[];
  batteryReport: BatteryReport;
};

export function useActivityQuery(): UseQueryResult<Activity> {
  const { activity } = useServices();
  return useQuery({
    queryKey: ['activity'],
    queryFn: () => ({
      events: activity.listEvents(),
      filterZones: activity.listFilterZones(),
      batteryReport: activity.getBatteryReport(),
    }),
  });
}

export function useTodayEventCountQuery(): UseQueryResult<number> {
  const { activity, system } = useServices();
  return useQuery({
    queryKey: ['todayEventCount'],
    queryFn: () => activity.countEventsSince(startOfDay(system.getTime()).getTime()),
  });
}

export function useClearHistoryMutation(): UseMutationResult<void, Error, void> {
  const { activity } = useServices();
  return useMutation({ mutationFn: () => activity.clearHistory() });
}

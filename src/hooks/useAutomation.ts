import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { AutomationStatus } from '@/domain/automation/status';
import type { RingerMode } from '@/domain/ringerMode';

export function useAutomationStatusQuery(): UseQueryResult<AutomationStatus> {
  const { automation } = useServices();
  return useQuery({ queryKey: ['automationStatus'], queryFn: () => automation.getStatus() });
}

export function useSetManualModeMutation(): UseMutationResult<void, Error, RingerMode> {
  const { automation } = useServices();
  return useMutation({ mutationFn: (mode) => automation.setManualMode(mode) });
}

export function useClearOverrideMutation(): UseMutationResult<void, Error, void> {
  const { automation } = useServices();
  return useMutation({ mutationFn: () => automation.clearManualOverride() });
}

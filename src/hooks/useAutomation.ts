import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { AutomationStatus } from '@/domain/automation/status';

export function useAutomationStatusQuery(): UseQueryResult<AutomationStatus> {
  const { automation } = useServices();
  return useQuery({ queryKey: ['automationStatus'], queryFn: () => automation.getStatus() });
}

import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/domain/settings';

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { settings } = useServices();

  return useQuery({ queryKey: ['settings'], queryFn: () => settings.getSettings() });
}

export function useUpdateSettingsMutation(): UseMutationResult<void, Error, Partial<Settings>> {
  const { settings } = useServices();

  return useMutation({ mutationFn: (changes) => settings.updateSettings(changes) });
}

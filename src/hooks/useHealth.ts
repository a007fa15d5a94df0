import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionKey } from '@/domain/permissions';

export function useFixPermissionMutation(): UseMutationResult<void, Error, PermissionKey> {
  const { health } = useServices();
  return useMutation({ mutationFn: (key) => health.fixPermission(key) });
}

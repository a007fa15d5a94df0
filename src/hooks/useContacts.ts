import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

export function useContactCountQuery(): UseQueryResult<number> {
  const { contacts } = useServices();
  return useQuery({ queryKey: ['contactCount'], queryFn: () => contacts.countContacts() });
}

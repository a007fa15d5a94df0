import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { AddressResult } from '@/device/AddressSearch';

export function useAddressSearchQuery(query: string): UseQueryResult<AddressResult[]> {
  const { addressSearch } = useServices();
  return useQuery({
    queryKey: ['addressSearch', query],
    queryFn: () => addressSearch.search(query),
    // Without the previous results, the list would flicker on each keystroke.
    placeholderData: keepPreviousData,
  });
}

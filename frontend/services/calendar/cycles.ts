import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AccountContext';

export function useCycles() {
  const api = useApi();
  return useQuery({
    queryKey: ['cycles'],
    queryFn: () => api.get('/cycles'),
    meta: { refetchOn: ['schedule:changed'] },
  });
}

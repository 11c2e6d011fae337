import { useMutation, useQuery } from '@tanstack/react-query';
import { api, queryClient } from '../../services/api';
import { registerPasskey } from './ceremonies';

const PASSKEYS_KEY = ['passkeys'];

const refetchPasskeys = () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });

export function usePasskeys() {
  return useQuery({ queryKey: PASSKEYS_KEY, queryFn: () => api.get('/passkeys') });
}

export function useAddPasskey() {
  return useMutation({ mutationFn: registerPasskey, onSuccess: refetchPasskeys });
}

export function useRemovePasskey() {
  return useMutation({
    mutationFn: (passkeyId: string) => api.delete('/passkeys/{passkeyId}', { path: { passkeyId } }),
    onSuccess: refetchPasskeys,
  });
}

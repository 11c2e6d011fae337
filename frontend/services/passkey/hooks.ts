import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';

const PASSKEYS_KEY = ['passkeys'];

export function usePasskeys() {
  const api = useApi();
  return useQuery({ queryKey: PASSKEYS_KEY, queryFn: () => api.get('/passkeys') });
}

/** The mutation's data is the new passkey, or null if the patient cancelled. */
export function useAddPasskey() {
  const api = useApi();
  const { passkeys } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const challenge = await api.post('/passkeys/challenge');
      const credential = await passkeys.create(challenge.options);
      if (!credential) return null;
      const body = { challengeId: challenge.id, credential, name: passkeys.deviceName };
      return api.post('/passkeys', { body });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}

export function useRemovePasskey() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passkeyId: string) => api.delete('/passkeys/{passkeyId}', { path: { passkeyId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}

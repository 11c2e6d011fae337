import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, type PropsWithChildren } from 'react';
import { useLoaded } from '../hooks/useLoaded';
import { loadAccountServices, type AccountServices } from '../services/accountServices';
import type { Account } from '../services/session';
import { useAdapters } from './AdaptersContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<AccountServices | null>(null);
const AccountContext = createContext<Account | null>(null);

type Props = PropsWithChildren<{ account: Account; token: string }>;

/** Provides one account's services. Give it `token` as its key, so that no state outlives a session. */
export function AccountProvider({ account, token, children }: Props) {
  const adapters = useAdapters();
  const session = useSession();
  const services = useLoaded(
    useCallback(
      () => loadAccountServices(adapters, session, account.id, token),
      [adapters, session, account.id, token],
    ),
  );
  useEffect(() => services?.start(), [services]);
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <AccountContext value={account}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
}

export function useAccountServices(): AccountServices {
  return useRequiredContext(ServicesContext, 'AccountContext');
}

export function useApi() {
  return useAccountServices().api;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Returns the participant record and site of an account that has enrolled. */
export function useEnrolment() {
  const { id, participant, site } = useAccount();
  if (!participant || !site) throw new Error(`Account ${id} has not enrolled`);
  return { participant, site };
}

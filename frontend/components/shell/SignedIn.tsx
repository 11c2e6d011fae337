import type { PropsWithChildren } from 'react';
import { AccountProvider } from '../../context/AccountContext';
import { RealtimeProvider } from '../../context/RealtimeContext';
import { useSessionState } from '../../context/SessionContext';

/** Provides the signed-in account, its queues and its socket. */
export function SignedIn({ children }: PropsWithChildren) {
  const { account, token } = useSessionState();
  if (!account || !token) return null;
  return (
    <AccountProvider key={token} account={account} token={token}>
      <RealtimeProvider>{children}</RealtimeProvider>
    </AccountProvider>
  );
}

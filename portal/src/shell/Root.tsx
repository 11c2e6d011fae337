import { connectRealtime } from '@calendula/common';
import { useEffect } from 'react';
import { SignInPage } from '../features/auth/SignInPage';
import { AccountContext, useAccountQuery } from '../services/account';
import { handleSessionEnd, queryClient, socket } from '../services/api';
import { QueryView } from '../ui';
import { Layout } from './Layout';

/** Shows the sign-in page at any address, so that a link from an e-mail survives signing in. */
export function Root() {
  const query = useAccountQuery();
  const accountId = query.data?.id;
  const sessionExpiresAt = query.data?.sessionExpiresAt;
  // The server closes a socket when the session that opened it ends, so a new session reconnects.
  useEffect(() => {
    if (accountId) return connectRealtime(socket, queryClient, handleSessionEnd);
  }, [accountId, sessionExpiresAt]);
  if (query.data) {
    return (
      <AccountContext key={query.data.id} value={query.data}>
        <Layout />
      </AccountContext>
    );
  }
  return (
    <QueryView query={query} skeletonHeights={[]}>
      {() => <SignInPage />}
    </QueryView>
  );
}

import { connectRealtime } from '@calendula/common';
import { useEffect } from 'react';
import { SignInPage } from '../features/auth/SignInPage';
import { AccountContext, useAccountQuery } from '../services/account';
import { queryClient, setAccount, socket } from '../services/api';
import { QueryView } from '../ui';
import { Layout } from './Layout';

/** Shows the sign-in page at any address, so that a link from an e-mail survives signing in. */
export function Root() {
  const query = useAccountQuery();
  const accountId = query.data?.id;
  useEffect(() => {
    if (accountId) return connectRealtime(socket, queryClient, () => setAccount(null));
  }, [accountId]);
  return (
    <QueryView query={query} skeletonHeights={[]}>
      {(account) =>
        account ? (
          <AccountContext key={account.id} value={account}>
            <Layout />
          </AccountContext>
        ) : (
          <SignInPage />
        )
      }
    </QueryView>
  );
}

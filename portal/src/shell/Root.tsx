import { connectRealtime } from '@calendula/common';
import { Loader, Stack } from '@mantine/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPage } from '../features/auth/SignInPage';
import { AccountContext, useAccountQuery, useEndedAccount } from '../services/account';
import { handleSessionEnd, queryClient, socket } from '../services/api';
import { Brand, QueryView } from '../ui';
import { Layout } from './Layout';
import { RetainedPage } from './RetainedPage';

/**
 * Shows the sign-in page at any address, so that a link from an e-mail survives signing in. The page
 * of a session that the server ended is retained for that account's next sign-in.
 */
export function Root() {
  const query = useAccountQuery();
  const endedAccount = useEndedAccount();
  const pageAccount = query.data ?? endedAccount;
  const accountId = query.data?.id;
  const sessionExpiresAt = query.data?.sessionExpiresAt;
  // The server closes a socket when the session that opened it ends, so a new session reconnects.
  useEffect(() => {
    if (accountId) return connectRealtime(socket, queryClient, handleSessionEnd);
  }, [accountId, sessionExpiresAt]);
  return (
    <>
      {pageAccount && (
        <RetainedPage key={pageAccount.id} isHidden={!query.data}>
          <AccountContext value={pageAccount}>
            <Layout />
          </AccountContext>
        </RetainedPage>
      )}
      {!query.data && <SignedOutPage query={query} />}
    </>
  );
}

function SignedOutPage({ query }: { query: ReturnType<typeof useAccountQuery> }) {
  const { t } = useTranslation();
  return (
    <Stack component="main" mih="100vh" align="center" justify="center" gap="lg" p="md">
      <Brand />
      {query.isPending ? (
        <Loader
          role="progressbar"
          aria-label={t('loading')}
          type="dots"
          color="var(--color-primary)"
        />
      ) : (
        <QueryView query={query}>{() => <SignInPage />}</QueryView>
      )}
    </Stack>
  );
}

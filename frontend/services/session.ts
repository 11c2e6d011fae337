import { createApiClient, type ApiClient, type ApiError, type Schema } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { isClosedStatus } from '../utils/destination';
import { parseStored } from '../utils/json';
import { Store } from '../utils/store';
import type { TokenStore } from './ports';
import { getTimeZone } from './timeZone';

const SESSION_KEY = 'session';

export type Account = Schema<'Account'>;

const endReasonSchema = v.picklist(['expired', 'suspended', 'withdrawn', 'completed']);
export type EndReason = v.InferOutput<typeof endReasonSchema>;

const storedSchema = v.object({
  account: v.optional(v.custom<Account>((value) => v.is(v.object({ id: v.string() }), value))),
  /** Kept after sign-out, so that every screen can show the site's phone numbers. */
  contacts: v.optional(
    v.custom<Schema<'SiteContacts'>>((value) => v.is(v.object({ urgentPhone: v.string() }), value)),
  ),
  /** Why the server ended the last session. */
  endReason: v.optional(endReasonSchema),
});

export type SessionState = v.InferOutput<typeof storedSchema> & { token?: string };

export function getCacheKey(accountId: string) {
  return `account/${accountId}/cache`;
}

/** The signed-in account. Ending a session keeps that account's queues and drafts on disk. */
export class Session extends Store<SessionState> {
  /** Calls the operations that need no session. */
  readonly publicApi: ApiClient;

  constructor(
    private readonly apiUrl: string,
    private readonly tokenStore: TokenStore,
  ) {
    super({});
    this.publicApi = createApiClient({ baseUrl: apiUrl });
  }

  async load() {
    const stored = parseStored(await AsyncStorage.getItem(SESSION_KEY), storedSchema) ?? {};
    // Android's keystore can lose its key. Signing in again replaces the unreadable token.
    const token = await this.tokenStore.read().catch(console.warn);
    this.setState(
      token && stored.account ? { ...stored, token } : { ...stored, account: undefined },
    );
  }

  /** Returns a client bound to one token, so that no request is ever sent as another account. */
  createApi(token: string): ApiClient {
    return createApiClient({
      baseUrl: this.apiUrl,
      getHeaders: () => ({ Authorization: `Bearer ${token}`, 'Time-Zone': getTimeZone() }),
      onSessionEnd: (error) => void this.endAfterRefusal(token, error),
    });
  }

  async signIn({ token, account }: Schema<'SignInResult'>) {
    if (!token) throw new Error('The sign-in result has no token');
    // The token and the account are stored apart. Forgetting the earlier account first ensures that
    // an interrupted sign-in never pairs this token with that account's queue.
    await this.save({ contacts: this.getState().contacts });
    await this.tokenStore.write(token);
    await this.applyAccount(token, account);
  }

  /** Stores the server's latest view of the account, unless `token`'s session has ended. */
  async updateAccount(token: string, account: Account) {
    if (this.getState().token === token) await this.applyAccount(token, account);
  }

  async signOut() {
    const { token } = this.getState();
    await this.end(undefined);
    // Offline, the server's session is left to expire: the phone no longer has its token.
    if (token) this.createApi(token).post('/auth/sign-out').catch(console.warn);
  }

  /** Deletes the cached responses. It keeps them, and rejects, if they could not be fetched again. */
  async discardCacheIfOnline() {
    const { token, account } = this.getState();
    if (!token || !account) return;
    await this.createApi(token).get('/me');
    await AsyncStorage.removeItem(getCacheKey(account.id));
  }

  dismissEndReason() {
    return this.save({ contacts: this.getState().contacts });
  }

  private async applyAccount(token: string, account: Account) {
    const contacts = account.site?.contacts ?? this.getState().contacts;
    const status = account.participant?.status;
    if (isClosedStatus(status)) await this.end(status, contacts);
    else await this.save({ token, account, contacts });
  }

  private async endAfterRefusal(token: string, error: ApiError) {
    if (this.getState().token !== token) return;
    const status = error.code.replace('account_', '');
    await this.end(isClosedStatus(status) ? status : 'expired');
  }

  private async end(endReason: EndReason | undefined, contacts = this.getState().contacts) {
    const { account } = this.getState();
    await Promise.all([this.save({ contacts, endReason }), this.tokenStore.clear()]);
    if (account) await AsyncStorage.removeItem(getCacheKey(account.id));
  }

  private async save(state: SessionState) {
    this.setState(state);
    const { token, ...stored } = state;
    await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(stored));
  }
}

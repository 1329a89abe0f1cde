import {jwtDecode} from 'jwt-decode';
import {isEqual} from 'lodash';
import {createStore} from 'zustand/vanilla';

import {getErrorBody, getErrorStatus, isNetworkError} from '../../core/apiError';
import type {KeyValueStore} from '../../platform/storage';
import {
  changePassword,
  claimEmail,
  type PasswordChange,
  type PasswordReset,
  requestResetCode,
  resetPassword,
} from '../api/account.api';
import type {AccessTokenSource, ApiClient} from '../api/apiClient';
import {
  createSession,
  type Credentials,
  refreshSession,
  registerAccount,
  type Tokens,
} from '../api/auth.api';
import type {ApiRequest} from '../api/requests';
import type {PendingSignOuts} from './PendingSignOuts';

const SESSION_STORAGE_KEY = 'session';
/** Outlasts sign-out. With it, somebody else's wrong guesses do not stop this phone. */
const DEVICE_TOKEN_KEY = 'deviceToken';

interface AuthSession extends Tokens {
  userId: string;
}

interface AuthState {
  isRestored: boolean;
  session: AuthSession | null;
  /** The server has refused the refresh token. Stays true until the next sign-in. */
  isExpired: boolean;
  /** The refusal was because the account has been deleted. */
  isDeleted: boolean;
}

function getUserId({accessToken}: Tokens): string {
  return jwtDecode<{sub: string}>(accessToken).sub;
}

export class AuthService {
  readonly store = createStore<AuthState>(() => ({
    isRestored: false,
    session: null,
    isExpired: false,
    isDeleted: false,
  }));
  /** The credentials of a request that the server may have applied without the phone knowing. */
  private unansweredCredentials: Credentials | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly publicApi: ApiClient,
    private readonly keyValueStore: KeyValueStore,
    private readonly pendingSignOuts: PendingSignOuts,
  ) {}

  async restoreSession(): Promise<void> {
    const storedSession = await this.keyValueStore.getItem(SESSION_STORAGE_KEY);
    this.store.setState({
      isRestored: true,
      session: storedSession ? JSON.parse(storedSession) : null,
    });
  }

  async createAccount(credentials: Credentials): Promise<void> {
    await this.setCredentials(credentials, () => registerAccount(this.publicApi, credentials));
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.openSession(
      await createSession(this.publicApi, await this.addDeviceToken(credentials)),
    );
  }

  async requestResetCode(email: string): Promise<void> {
    await requestResetCode(this.publicApi, await this.addDeviceToken({email}));
  }

  async resetPassword(reset: PasswordReset): Promise<void> {
    await this.setCredentials({email: reset.email, password: reset.newPassword}, async () =>
      resetPassword(this.publicApi, await this.addDeviceToken(reset)),
    );
  }

  async claimEmail(claim: PasswordReset): Promise<void> {
    await this.setCredentials({email: claim.email, password: claim.newPassword}, () =>
      claimEmail(this.publicApi, claim),
    );
  }

  /** This phone keeps its refresh token, so neither a parallel 401 nor a lost response ends it. */
  async changePassword(
    api: ApiClient,
    passwords: Omit<PasswordChange, 'refreshToken'>,
  ): Promise<void> {
    const {session} = this.store.getState();
    if (!session) {
      throw new Error('changePassword requires a session, got null');
    }
    await changePassword(api, {...passwords, refreshToken: session.refreshToken});
  }

  /**
   * The account's database stays on the phone, so unsynced workouts upload at the next sign-in.
   * `requests` are sent, and the refresh token is revoked, as soon as the server can be reached.
   */
  async signOut(requests: ApiRequest[] = []): Promise<void> {
    const {session} = this.store.getState();
    if (!session) {
      return;
    }
    this.store.setState({session: null});
    const {userId, refreshToken} = session;
    await Promise.all([
      this.keyValueStore.removeItem(SESSION_STORAGE_KEY),
      this.pendingSignOuts.addSignOut({userId, refreshToken, requests}),
    ]);
  }

  /** For a deleted account: the server has revoked the tokens, and there is no sign-in to offer. */
  async discardSession(): Promise<void> {
    this.store.setState({session: null, isExpired: false});
    await this.keyValueStore.removeItem(SESSION_STORAGE_KEY);
    await this.keyValueStore.removeItem(DEVICE_TOKEN_KEY);
  }

  /** Yields tokens for `userId` only, so a late request never runs as the next signed-in account. */
  createTokenSource(userId: string): AccessTokenSource {
    const getSession = (): AuthSession | null => {
      const {session, isExpired} = this.store.getState();
      return session?.userId === userId && !isExpired ? session : null;
    };
    return {
      getAccessToken: () => getSession()?.accessToken ?? null,
      refreshAccessToken: async () => {
        const session = getSession();
        if (session) {
          this.pendingRefresh ??= this.refreshTokens(session);
          await this.pendingRefresh;
        }
        return getSession()?.accessToken ?? null;
      },
    };
  }

  private async addDeviceToken<Body>(body: Body): Promise<Body> {
    const deviceToken = await this.keyValueStore.getItem(DEVICE_TOKEN_KEY);
    return deviceToken ? {...body, deviceToken} : body;
  }

  /** The retry of a request whose response was lost is refused, but its credentials then work. */
  private async setCredentials(
    credentials: Credentials,
    send: () => Promise<Tokens>,
  ): Promise<void> {
    try {
      await this.openSession(await send());
    } catch (error) {
      if (isNetworkError(error)) {
        this.unansweredCredentials = credentials;
      }
      if (getErrorStatus(error) !== 422 || !isEqual(credentials, this.unansweredCredentials)) {
        throw error;
      }
      await this.signIn(credentials).catch(() => Promise.reject(error));
    }
  }

  private async openSession(tokens: Tokens): Promise<void> {
    this.unansweredCredentials = null;
    await this.pendingSignOuts.dropRequests(getUserId(tokens));
    await this.storeSession(tokens);
  }

  private async storeSession({deviceToken, ...tokens}: Tokens): Promise<void> {
    const session = {...tokens, userId: getUserId(tokens)};
    this.store.setState({session, isExpired: false, isDeleted: false});
    await this.keyValueStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    if (deviceToken) {
      await this.keyValueStore.setItem(DEVICE_TOKEN_KEY, deviceToken);
    }
  }

  private async refreshTokens(session: AuthSession): Promise<void> {
    const isCurrentSession = (): boolean => this.store.getState().session === session;
    try {
      const tokens = await refreshSession(this.publicApi, {refreshToken: session.refreshToken});
      if (isCurrentSession()) {
        await this.storeSession(tokens);
      }
    } catch (error) {
      if (getErrorStatus(error) !== 401) {
        throw error;
      }
      if (isCurrentSession()) {
        this.store.setState({
          isExpired: true,
          isDeleted: getErrorBody(error)?.code === 'account_deleted',
        });
      }
    } finally {
      this.pendingRefresh = null;
    }
  }
}

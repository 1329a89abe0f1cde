import {jwtDecode} from 'jwt-decode';
import {createStore} from 'zustand/vanilla';

import {getErrorStatus} from '../../core/apiError';
import type {KeyValueStore} from '../../platform/storage';
import {
  changePassword,
  type PasswordChange,
  type PasswordReset,
  resetPassword,
} from '../api/account.api';
import type {AccessTokenSource, ApiClient} from '../api/apiClient';
import {
  createSession,
  type Credentials,
  deleteSession,
  refreshSession,
  registerAccount,
  type Tokens,
} from '../api/auth.api';

const SESSION_STORAGE_KEY = 'session';

interface AuthSession extends Tokens {
  userId: string;
}

interface AuthState {
  isRestored: boolean;
  session: AuthSession | null;
  /** The server has refused the refresh token. Stays true until the next sign-in. */
  isExpired: boolean;
}

export class AuthService {
  readonly store = createStore<AuthState>(() => ({
    isRestored: false,
    session: null,
    isExpired: false,
  }));
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly publicApi: ApiClient,
    private readonly keyValueStore: KeyValueStore,
  ) {}

  async restoreSession(): Promise<void> {
    const storedSession = await this.keyValueStore.getItem(SESSION_STORAGE_KEY);
    this.store.setState({
      isRestored: true,
      session: storedSession ? JSON.parse(storedSession) : null,
    });
  }

  async createAccount(credentials: Credentials): Promise<void> {
    await this.startSession(await registerAccount(this.publicApi, credentials));
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.startSession(await createSession(this.publicApi, credentials));
  }

  async resetPassword(reset: PasswordReset): Promise<void> {
    await this.startSession(await resetPassword(this.publicApi, reset));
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

  /** The account's database stays on the phone, so unsynced workouts upload at the next sign-in. */
  async signOut(): Promise<void> {
    const {session} = this.store.getState();
    if (!session) {
      return;
    }
    this.store.setState({session: null});
    await this.keyValueStore.removeItem(SESSION_STORAGE_KEY);
    deleteSession(this.publicApi, {refreshToken: session.refreshToken}).catch(() => {
      // Offline: the token is gone from the phone and expires on the server.
    });
  }

  /** For a deleted account: the server has revoked the tokens, and there is no sign-in to offer. */
  async discardSession(): Promise<void> {
    this.store.setState({session: null, isExpired: false});
    await this.keyValueStore.removeItem(SESSION_STORAGE_KEY);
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

  private async startSession(tokens: Tokens): Promise<void> {
    const session = {...tokens, userId: jwtDecode<{sub: string}>(tokens.accessToken).sub};
    this.store.setState({session, isExpired: false});
    await this.keyValueStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  private async refreshTokens(session: AuthSession): Promise<void> {
    const isCurrentSession = (): boolean => this.store.getState().session === session;
    try {
      const tokens = await refreshSession(this.publicApi, {refreshToken: session.refreshToken});
      if (isCurrentSession()) {
        await this.startSession(tokens);
      }
    } catch (error) {
      if (getErrorStatus(error) !== 401) {
        throw error;
      }
      if (isCurrentSession()) {
        this.store.setState({isExpired: true});
      }
    } finally {
      this.pendingRefresh = null;
    }
  }
}

import {focusManager, onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {memoize} from 'lodash';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';

import {getPreferencesKey} from '../core/preferences';
import type {PlatformAdapters} from '../platform/adapters';
import {watchAppState} from '../platform/appState';
import {combineSubscriptions, type Unsubscribe} from '../platform/subscription';
import {type ApiClient, createPublicApiClient} from '../services/api/apiClient';
import {AuthService} from '../services/auth/AuthService';
import {PendingSignOuts} from '../services/auth/PendingSignOuts';
import {getDatabaseName} from '../services/database/database';
import {type AccountServices, startAccountServices} from './accountServices';

/** Holds a deleted account's id until its data is erased, so that a restart finishes the erasure. */
const PENDING_ERASURE_KEY = 'pendingErasure';

type RuntimeState =
  | {status: 'starting' | 'signedOut'}
  | {status: 'signedIn'; services: AccountServices}
  | {status: 'failed'; error: unknown};

function updateFocus(): void {
  focusManager.setFocused(!['inactive', 'background'].includes(AppState.currentState));
}

/** Starts the services of the signed-in account, and stops them when it signs out. */
export class AppRuntime {
  readonly store = createStore<RuntimeState>(() => ({status: 'starting'}));
  readonly publicApi: ApiClient;
  readonly auth: AuthService;
  private readonly mutex = new Mutex();
  private readonly unsubscribe: Unsubscribe;
  private services: AccountServices | null = null;

  constructor(readonly adapters: PlatformAdapters) {
    this.publicApi = createPublicApiClient(adapters.apiTransport);
    const pendingSignOuts = new PendingSignOuts(adapters);
    this.auth = new AuthService(this.publicApi, adapters.keyValueStore, pendingSignOuts);
    onlineManager.setEventListener(setOnline => adapters.networkStatus.watchStatus(setOnline));
    updateFocus();
    this.unsubscribe = combineSubscriptions([
      watchAppState(updateFocus),
      this.auth.store.subscribe(() => this.loadServices()),
      // Its subscription also keeps onlineManager listening to the adapter.
      pendingSignOuts.startRetries(),
    ]);
    this.loadServices();
  }

  /** Resolves with the signed-in account's services, or null. After a failure it tries again. */
  loadServices(): Promise<AccountServices | null> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.applyAuthState();
      } catch (error) {
        this.store.setState({status: 'failed', error}, true);
      }
      return this.services;
    });
  }

  /** Signs out and removes the phone's data of an account deleted on the server. */
  async eraseAccount(userId: string): Promise<void> {
    await this.adapters.keyValueStore.setItem(PENDING_ERASURE_KEY, userId);
    await this.loadServices();
  }

  async stopRuntime(): Promise<void> {
    this.unsubscribe();
    await this.mutex.runExclusive(() => this.stopAccount());
  }

  private async applyAuthState(): Promise<void> {
    if (!this.auth.store.getState().isRestored) {
      await this.auth.restoreSession();
    }
    // An expired session lasts until the recording in progress is saved or discarded.
    const {session, isExpired, isDeleted} = this.auth.store.getState();
    if (session && isExpired && !this.services?.recorder.store.getState()) {
      await (isDeleted
        ? this.adapters.keyValueStore.setItem(PENDING_ERASURE_KEY, session.userId)
        : this.auth.signOut());
    }
    await this.completePendingErasure();
    const userId = this.auth.store.getState().session?.userId;
    if (userId === undefined) {
      this.store.setState({status: 'signedOut'}, true);
      this.stopAccount();
    } else if (userId === this.services?.userId) {
      this.store.setState({status: 'signedIn', services: this.services}, true);
    } else {
      this.stopAccount();
      await this.startAccount(userId);
    }
  }

  private async completePendingErasure(): Promise<void> {
    const {files, keyValueStore, sqlite} = this.adapters;
    const userId = await keyValueStore.getItem(PENDING_ERASURE_KEY);
    if (userId === null) {
      return;
    }
    const database = this.services?.database;
    this.store.setState({status: 'signedOut'}, true);
    this.stopAccount();
    await this.auth.discardSession();
    // An empty transaction waits for the services' last writes before the connection closes.
    await database?.runTransaction(async () => {});
    await sqlite.deleteDatabase(getDatabaseName(userId));
    await keyValueStore.removeItem(getPreferencesKey(userId));
    await files.deleteSharedFiles().catch(() => {
      // The system clears the cache in time, and a failure here must not block the next sign-in.
    });
    await keyValueStore.removeItem(PENDING_ERASURE_KEY);
  }

  private async startAccount(userId: string): Promise<void> {
    const services = await startAccountServices(
      this.adapters,
      userId,
      this.auth.createTokenSource(userId),
    );
    services.recorder.store.subscribe(snapshot => {
      if (snapshot === null && this.auth.store.getState().isExpired) {
        this.loadServices();
      }
    });
    this.services = services;
    this.store.setState({status: 'signedIn', services}, true);
  }

  private stopAccount(): void {
    this.services?.stopServices();
    this.services = null;
  }
}

/**
 * One runtime per set of adapters, outside React: Android unmounts the UI when the user swipes the
 * app away, and a background launch mounts none, but a recording or a sync must continue.
 */
export const getAppRuntime = memoize((adapters: PlatformAdapters) => new AppRuntime(adapters));

import {onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';

import {isTransientError} from '../../core/apiError';
import type {PlatformAdapters} from '../../platform/adapters';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {addClientTime, createPublicApiClient} from '../api/apiClient';
import {deleteSession, refreshSession} from '../api/auth.api';
import type {ApiRequest} from '../api/requests';

const STORAGE_KEY = 'pendingSignOuts';
const RETRY_INTERVAL_MS = 60_000;

interface SignOut {
  userId: string;
  refreshToken: string;
  /** Sent before the token is revoked. Each must be safe to send again at the next sign-in. */
  requests: ApiRequest[];
}

function rethrowTransientError(error: unknown): void {
  if (isTransientError(error)) {
    throw error;
  }
}

/** Completes sign-outs on the server as soon as it can be reached, across restarts. */
export class PendingSignOuts {
  private readonly storageMutex = new Mutex();
  private readonly sendMutex = new Mutex();
  private stopTimer: Unsubscribe | null = null;

  constructor(private readonly adapters: PlatformAdapters) {}

  startRetries(): Unsubscribe {
    this.sendSignOuts();
    return combineSubscriptions([
      onlineManager.subscribe(() => this.sendSignOuts()),
      () => this.stopTimer?.(),
    ]);
  }

  async addSignOut(signOut: SignOut): Promise<void> {
    await this.updateStored(signOuts => [...signOuts, signOut]);
    this.sendSignOuts();
  }

  /** A new session sends the account's changes itself, and older copies must not follow them. */
  async dropRequests(userId: string): Promise<void> {
    await this.updateStored(signOuts =>
      signOuts.map(signOut => (signOut.userId === userId ? {...signOut, requests: []} : signOut)),
    );
  }

  private sendSignOuts(): void {
    this.sendMutex
      .runExclusive(async () => {
        this.stopTimer?.();
        this.stopTimer = null;
        for (const signOut of onlineManager.isOnline() ? await this.readStored() : []) {
          await this.sendSignOut(signOut).catch(rethrowTransientError);
          await this.updateStored(signOuts =>
            signOuts.filter(({refreshToken}) => refreshToken !== signOut.refreshToken),
          );
        }
      })
      .catch(() => {
        this.stopTimer ??= this.adapters.clock.startInterval(
          () => this.sendSignOuts(),
          RETRY_INTERVAL_MS,
        );
      });
  }

  private async sendSignOut({refreshToken, requests}: SignOut): Promise<void> {
    const api = createPublicApiClient(this.adapters.apiTransport);
    addClientTime(api, this.adapters.clock);
    if (requests.length > 0) {
      const {accessToken} = await refreshSession(api, {refreshToken});
      const headers = {Authorization: `Bearer ${accessToken}`};
      for (const request of requests) {
        await api.request({...request, headers}).catch(rethrowTransientError);
      }
    }
    await deleteSession(api, {refreshToken});
  }

  private async readStored(): Promise<SignOut[]> {
    return JSON.parse((await this.adapters.keyValueStore.getItem(STORAGE_KEY)) ?? '[]');
  }

  private updateStored(update: (signOuts: SignOut[]) => SignOut[]): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const signOuts = update(await this.readStored());
      await this.adapters.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(signOuts));
    });
  }
}

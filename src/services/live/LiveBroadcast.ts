import {onlineManager} from '@tanstack/react-query';

import {isTransientError} from '../../core/apiError';
import {describeError} from '../../core/errorText';
import {i18n} from '../../core/i18n';
import {isActiveStatus, type RecordingSnapshot} from '../../domain/recording/recording';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {buildFinishLiveSessionRequest, type LiveSession, startLiveSession} from '../api/live.api';
import type {CoreServices} from '../coreServices';
import {PositionSocket} from './PositionSocket';
import {findStoredSession, storeSession} from './sessionStorage';

const POSITION_INTERVAL_MS = 15_000;

export interface BroadcastState {
  /** Null until the server has been reached. */
  session: LiveSession | null;
  isConnected: boolean;
}

interface Listener {
  onStateChange(changes: Partial<BroadcastState>): void;
  /** The server refused the session for good. `message` is for the user. */
  onRefused(message: string): void;
}

/** One period of sharing: it obtains a live session and posts the recording's position to it. */
export class LiveBroadcast {
  private readonly socket: PositionSocket;
  private readonly unsubscribe: Unsubscribe;
  private session: LiveSession | null = null;
  private isLoadingSession = false;
  private hasPostedPosition = false;
  private hasReportedFinish = false;
  private isStopped = false;

  constructor(
    private readonly recording: Pick<RecordingSnapshot, 'workoutId' | 'startAt'>,
    private readonly services: CoreServices,
    private readonly listener: Listener,
  ) {
    const {adapters, recorder, tokens} = services;
    this.socket = new PositionSocket({
      url: adapters.apiTransport.baseURL,
      tokens,
      onConnectionChange: isConnected => listener.onStateChange({isConnected}),
      onDenied: () => listener.onRefused(i18n.t('liveTracking.linkEnded')),
    });
    this.unsubscribe = combineSubscriptions([
      adapters.clock.startInterval(() => this.handleInterval(), POSITION_INTERVAL_MS),
      onlineManager.subscribe(() => this.updateConnection()),
      // Viewers get the first fix at once, without waiting for the interval.
      recorder.store.subscribe(() => {
        if (!this.hasPostedPosition) {
          this.postPosition();
        }
        this.reportFinish();
      }),
    ]);
    this.handleInterval();
  }

  stopBroadcast(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.socket.closeConnection();
  }

  /** Positions stop at Finish, which viewers would otherwise take for a lost signal. */
  private reportFinish(): void {
    const {cache, recorder} = this.services;
    if (recorder.store.getState()?.status !== 'finished') {
      this.hasReportedFinish = false;
    } else if (this.session && !this.hasReportedFinish) {
      this.hasReportedFinish = true;
      cache.enqueueRequest(buildFinishLiveSessionRequest(this.session.id));
    }
  }

  private handleInterval(): void {
    this.postPosition();
    this.updateConnection();
  }

  /** Repeating an old fix would make "last seen" untrue, so nothing is posted without a signal. */
  private postPosition(): void {
    const {adapters, recorder} = this.services;
    const snapshot = recorder.store.getState();
    if (snapshot?.position && snapshot.gpsStatus === 'ready' && isActiveStatus(snapshot.status)) {
      this.hasPostedPosition = true;
      this.socket.postPosition({...snapshot.position, t: adapters.clock.getTimeMs()});
    }
  }

  private async updateConnection(): Promise<void> {
    if (!this.session && !this.isLoadingSession) {
      await this.loadSession();
    }
    if (this.session && onlineManager.isOnline() && !this.isStopped) {
      this.socket.openConnection(this.session.id);
    } else {
      this.socket.closeConnection();
    }
  }

  private async loadSession(): Promise<void> {
    const {api, database} = this.services;
    const {workoutId, startAt} = this.recording;
    this.isLoadingSession = true;
    try {
      const session =
        (await findStoredSession(database, workoutId)) ??
        (await startLiveSession(api, {workoutId, recordingStartedAt: startAt}));
      if (!this.isStopped) {
        this.session = session;
        this.listener.onStateChange({session});
        this.reportFinish();
        await storeSession(database, session);
      }
    } catch (error) {
      if (!isTransientError(error) && !this.isStopped) {
        this.listener.onRefused(i18n.t('liveTracking.startFailed', {reason: describeError(error)}));
      }
    } finally {
      this.isLoadingSession = false;
    }
  }
}

import {createStore} from 'zustand/vanilla';

import {showErrorMessage, showErrorToast} from '../../core/toast';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {buildEndLiveSessionRequest} from '../api/live.api';
import type {CoreServices} from '../coreServices';
import {type BroadcastState, LiveBroadcast} from './LiveBroadcast';
import {storeSession} from './sessionStorage';

interface LiveTrackingState extends BroadcastState {
  isSharing: boolean;
}

const IDLE_STATE: LiveTrackingState = {isSharing: false, session: null, isConnected: false};

/**
 * Broadcasts while the recording has `isLiveTrackingEnabled`. Saving or discarding needs no
 * request from here: the server ends the session when the workout or its tombstone syncs.
 */
export class LiveTrackingService {
  readonly store = createStore(() => IDLE_STATE);
  private broadcast: LiveBroadcast | null = null;

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    return combineSubscriptions([
      this.services.recorder.store.subscribe(snapshot => this.followRecording(snapshot)),
      () => this.stopBroadcast(),
    ]);
  }

  async startSharing(): Promise<void> {
    await this.services.recorder.updateOptions({isLiveTrackingEnabled: true}).catch(showErrorToast);
  }

  /** Revokes the link. Sharing again creates a new one. */
  async stopSharing(): Promise<void> {
    const {database, cache, recorder} = this.services;
    const {session} = this.store.getState();
    if (session) {
      cache.enqueueRequest(buildEndLiveSessionRequest(session.id));
    }
    await recorder.updateOptions({isLiveTrackingEnabled: false}).catch(showErrorToast);
    await storeSession(database, null);
  }

  private followRecording(snapshot: RecordingSnapshot | null): void {
    if (!snapshot?.options.isLiveTrackingEnabled || snapshot.gpsStatus === 'unused') {
      this.stopBroadcast();
    } else if (!this.broadcast) {
      this.store.setState({isSharing: true});
      this.broadcast = new LiveBroadcast(snapshot, this.services, {
        onStateChange: changes => this.store.setState(changes),
        onRefused: message => {
          showErrorMessage(message);
          this.services.cueSpeaker.speakCue(message);
          this.stopSharing();
        },
      });
    }
  }

  private stopBroadcast(): void {
    this.broadcast?.stopBroadcast();
    this.broadcast = null;
    this.store.setState(IDLE_STATE, true);
  }
}

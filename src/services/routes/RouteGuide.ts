import {createStore} from 'zustand/vanilla';

import {i18n} from '../../core/i18n';
import type {Coordinate} from '../../domain/geo';
import {decodePolyline} from '../../domain/polyline';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {
  RouteFollower,
  type RouteGuidance,
  type RouteStatus,
} from '../../domain/routes/RouteFollower';
import {hasUsablePosition} from '../../domain/track/trackPoint';
import type {Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';
import {listRecordedPoints} from '../database/recordingQueries';

function buildRouteCue(status: RouteStatus, previousStatus: RouteStatus): string | null {
  const isFirstJoin = status === 'onRoute' && previousStatus !== 'offRoute';
  const isSilent = status === previousStatus || status === 'approaching' || isFirstJoin;
  return isSilent ? null : i18n.t(`routeGuide.cue.${status}`);
}

/** Tracks the distance left on the recording's route, and alerts on leaving and rejoining it. */
export class RouteGuide {
  /** The state is null unless a recording follows a route. */
  readonly store = createStore<RouteGuidance | null>(() => null);
  private follower: RouteFollower | null = null;

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    return this.services.recorder.store.subscribe((current, previous) => {
      if (current?.options.route !== previous?.options.route) {
        this.loadRoute(current);
      }
      const position = current?.status === 'recording' ? current.position : null;
      if (this.follower && position && position !== previous?.position) {
        this.handlePosition(this.follower, position);
      }
    });
  }

  private loadRoute(snapshot: RecordingSnapshot | null): void {
    const route = snapshot?.options.route;
    this.follower = route ? new RouteFollower(decodePolyline(route.polyline)) : null;
    this.publishGuidance();
    if (this.follower && snapshot?.status === 'interrupted') {
      this.replayStoredPoints(this.follower);
    }
  }

  private async replayStoredPoints(follower: RouteFollower): Promise<void> {
    const points = await listRecordedPoints(this.services.database);
    points.filter(hasUsablePosition).forEach(point => follower.addPosition(point));
    this.publishGuidance();
  }

  private handlePosition(follower: RouteFollower, position: Coordinate): void {
    const previousStatus = follower.getGuidance().status;
    follower.addPosition(position);
    this.publishGuidance();
    const cue = buildRouteCue(follower.getGuidance().status, previousStatus);
    if (cue) {
      this.services.cueSpeaker.speakCue(cue);
      this.services.adapters.haptics.triggerPulse();
    }
  }

  private publishGuidance(): void {
    this.store.setState(this.follower?.getGuidance() ?? null, true);
  }
}

import {createStore} from 'zustand/vanilla';

import type {Coordinate} from '../../domain/geo';
import {decodePolyline} from '../../domain/polyline';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {RouteFollower, type RouteGuidance} from '../../domain/routes/RouteFollower';
import type {RouteTurns} from '../../domain/routes/turns';
import {buildTraceWayBack, type WayBack} from '../../domain/routes/wayBack';
import {hasUsablePosition} from '../../domain/track/trackPoint';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {findShortestPath} from '../api/routes.api';
import type {CoreServices} from '../coreServices';
import {listRecordedPoints} from '../database/recordingQueries';
import {buildRouteCue, buildWayBackCue} from './routeCues';

const TURNS_RETRY_INTERVAL_MS = 60_000;
/** A runner with a weak signal gets the way along the trace instead of waiting. */
const WAY_BACK_TIMEOUT_MS = 6000;

function getGuidedPolyline(snapshot: RecordingSnapshot | null): string | undefined {
  return (snapshot?.options.wayBack ?? snapshot?.options.route)?.polyline;
}

/** Guides the runner along the recording's route, or back to its start. */
export class RouteGuide {
  /** The state is null unless a recording follows a route or a way back. */
  readonly store = createStore<RouteGuidance | null>(() => null);
  private follower: RouteFollower | null = null;
  private turns: RouteTurns | undefined;
  private turnsRequestMs = -Infinity;
  private isReplaying = false;

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    const {recorder, cache} = this.services;
    return combineSubscriptions([
      recorder.store.subscribe((current, previous) => {
        if (getGuidedPolyline(current) !== getGuidedPolyline(previous)) {
          this.loadRoute(current, previous);
        }
        const position = current?.status === 'recording' ? current.position : null;
        if (position && position !== previous?.position) {
          this.handlePosition(position);
        }
      }),
      cache.addListener(() => this.applyTurns()),
    ]);
  }

  /** By the shortest way, or along the runner's own trace if the server gives none. */
  async startWayBack(): Promise<void> {
    const {adapters, api, cueSpeaker, getAthlete, recorder} = this.services;
    const {polylines, position} = recorder.store.getState()!;
    const trace = [...polylines.flat(), position!];
    const request = {start: position!, end: trace[0]!};
    const path = await findShortestPath(api, request, WAY_BACK_TIMEOUT_MS).catch(() => null);
    const startedAtMs = adapters.clock.getTimeMs();
    const wayBack: WayBack = path
      ? {polyline: path.polyline, turns: path.turns, isAlongTrace: false, startedAtMs}
      : buildTraceWayBack(trace, startedAtMs);
    await recorder.updateOptions({wayBack});
    const guidance = this.store.getState();
    if (guidance) {
      const cue = buildWayBackCue(guidance.lengthM, wayBack.isAlongTrace, getAthlete().units);
      cueSpeaker.speakCue(cue);
    }
  }

  cancelWayBack(): Promise<void> {
    return this.services.recorder.updateOptions({wayBack: null});
  }

  private loadRoute(current: RecordingSnapshot | null, previous: RecordingSnapshot | null): void {
    const polyline = getGuidedPolyline(current);
    const wayBack = current?.options.wayBack;
    this.follower = polyline
      ? new RouteFollower(decodePolyline(polyline), {isOneWay: Boolean(wayBack)})
      : null;
    this.turns = undefined;
    this.turnsRequestMs = -Infinity;
    this.isReplaying = false;
    this.applyTurns();
    this.requestMissingTurns();
    this.publishGuidance();
    const isRouteResumed = Boolean(previous?.options.wayBack) && !wayBack;
    if (this.follower && (current?.status === 'interrupted' || isRouteResumed)) {
      this.replayStoredPoints(this.follower, wayBack?.startedAtMs ?? 0);
    }
  }

  private applyTurns(): void {
    const {cache, recorder} = this.services;
    const {wayBack, route} = recorder.store.getState()?.options ?? {};
    if (this.follower && !this.turns) {
      this.turns = wayBack?.turns ?? (route ? cache.findRouteTurns(route.polyline) : undefined);
      if (this.turns) {
        this.follower.setTurns(this.turns);
      }
    }
  }

  private requestMissingTurns(): void {
    const {adapters, cache, recorder} = this.services;
    const polyline = getGuidedPolyline(recorder.store.getState());
    const nowMs = adapters.clock.getMonotonicMs();
    if (polyline && !this.turns && nowMs - this.turnsRequestMs >= TURNS_RETRY_INTERVAL_MS) {
      this.turnsRequestMs = nowMs;
      cache.prefetchRouteTurns(polyline);
    }
  }

  private async replayStoredPoints(follower: RouteFollower, startMs: number): Promise<void> {
    this.isReplaying = true;
    const points = await listRecordedPoints(this.services.database).finally(() => {
      this.isReplaying = false;
    });
    points
      .filter(hasUsablePosition)
      .filter(point => point.t >= startMs)
      .forEach(point => follower.addPosition(point));
    this.publishGuidance();
  }

  private handlePosition(position: Coordinate): void {
    if (!this.follower || this.isReplaying) {
      return;
    }
    const {adapters, cueSpeaker, getAthlete, recorder} = this.services;
    this.requestMissingTurns();
    const alert = this.follower.addPosition(position);
    this.publishGuidance();
    if (alert) {
      const isWayBack = Boolean(recorder.store.getState()?.options.wayBack);
      const cue = buildRouteCue(alert, getAthlete().units, isWayBack);
      cueSpeaker.speakCue(cue, {isUrgent: alert.kind === 'turns'});
      adapters.haptics.triggerPulse();
    }
  }

  private publishGuidance(): void {
    this.store.setState(this.follower?.getGuidance() ?? null, true);
  }
}

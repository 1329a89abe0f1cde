import {compact} from 'lodash';

import {i18n} from '../../core/i18n';
import {getVoiceSettings} from '../../domain/athlete';
import {
  findCueBoundary,
  type Progress,
  selectCueSettings,
} from '../../domain/recording/cueSchedule';
import {isActiveStatus, type RecordingSnapshot} from '../../domain/recording/recording';
import {isInMainSet, measureStep} from '../../domain/steps/stepProgress';
import type {Unsubscribe} from '../../platform/subscription';
import {buildGoalStatusCue} from '../coaching/goalCues';
import {findProgressCue} from '../coaching/stepCues';
import type {CoreServices} from '../coreServices';
import {buildIntervalCue} from './intervalCue';

function buildStatusCue(current: RecordingSnapshot, previous: RecordingSnapshot): string | null {
  if (current.status === previous.status) {
    if (current.isAutoPaused === previous.isAutoPaused) {
      return null;
    }
    return i18n.t(current.isAutoPaused ? 'cues.autoPaused' : 'cues.resumed');
  }
  if (current.status === 'finished') {
    return isActiveStatus(previous.status) ? i18n.t('cues.finished') : null;
  }
  return i18n.t(current.status === 'paused' ? 'cues.paused' : 'cues.resumed');
}

function buildShoeCue(current: RecordingSnapshot, previous: RecordingSnapshot): string | null {
  if (current.status !== 'recording' || current.isShoeSignalLost === previous.isShoeSignalLost) {
    return null;
  }
  return i18n.t(current.isShoeSignalLost ? 'cues.shoeLost' : 'cues.shoeFound');
}

/** Speaks status changes, warnings and the cue at each interval. */
export class RecordingAnnouncer {
  private hasWarnedAboutGps = false;
  /** A signal gap adds its distance at once, so a boundary is interpolated from here. */
  private lastDistanceChange: Progress = {distanceM: 0, movingS: 0};

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    const {recorder, cueSpeaker} = this.services;
    return recorder.store.subscribe((current, previous) => {
      if (current) {
        this.buildCues(current, previous).forEach(cue => cueSpeaker.speakCue(cue));
        if (current.distanceM !== previous?.distanceM) {
          this.lastDistanceChange = current;
        }
      }
    });
  }

  private buildCues(current: RecordingSnapshot, previous: RecordingSnapshot | null): string[] {
    if (!previous) {
      this.hasWarnedAboutGps = false;
      return current.status === 'recording' ? [i18n.t('cues.started')] : [];
    }
    return compact([
      buildStatusCue(current, previous),
      this.buildGpsCue(current),
      buildShoeCue(current, previous),
      current.hasStorageError && !previous.hasStorageError && i18n.t('cues.storageFull'),
      this.buildBoundaryCue(current, previous),
    ]);
  }

  private buildGpsCue({status, gpsStatus, isAutoPaused}: RecordingSnapshot): string | null {
    if (status === 'recording' && gpsStatus === 'lost' && !this.hasWarnedAboutGps) {
      this.hasWarnedAboutGps = true;
      return i18n.t(isAutoPaused ? 'cues.gpsLostWhilePaused' : 'cues.gpsLost');
    }
    if (gpsStatus === 'ready' && this.hasWarnedAboutGps) {
      this.hasWarnedAboutGps = false;
      return i18n.t('cues.gpsFound');
    }
    return null;
  }

  private buildBoundaryCue(current: RecordingSnapshot, previous: RecordingSnapshot): string | null {
    const athlete = this.services.getAthlete();
    const hasDistance =
      current.gpsStatus !== 'unused' || (current.distanceM > 0 && !current.isShoeSignalLost);
    const settings = selectCueSettings(getVoiceSettings(athlete), hasDistance);
    const start = settings.intervalKind === 'distance' ? this.lastDistanceChange : previous;
    const boundary = findCueBoundary(start, current, settings, athlete.units);
    if (!boundary) {
      return null;
    }
    const session = current.options.planSession;
    if (session && isInMainSet(session, current)) {
      const progress = measureStep(session, current);
      return progress && findProgressCue(progress, athlete.units);
    }
    const snapshot = {...current, ...boundary};
    return compact([
      buildIntervalCue(snapshot, athlete),
      buildGoalStatusCue(snapshot, athlete),
    ]).join(' ');
  }
}

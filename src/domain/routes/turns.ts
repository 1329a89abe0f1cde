import {sortedLastIndexBy} from 'lodash';

import type {Schemas} from '../../services/api/schemas';

export type Turn = Schemas['Turn'];
export type TurnDirection = Turn['direction'];
export type RouteTurns = Schemas['RouteTurns'];

/** Rounded for speech, this is "in 50 metres". */
const ANNOUNCEMENT_DISTANCE_M = 54;
/** A turn that follows within this distance is spoken together with the one before it. */
const MAX_JOINED_GAP_M = 32;
/** The second of two joined turns is at most this far away when they are spoken. */
const MAX_JOINED_DISTANCE_M = 70;
/** Speaking takes a few strides, so the next cue may start this far before the previous turn. */
const SPEECH_LEAD_M = 8;
/** Progress falls back by more than this when the runner turns round or starts another lap. */
const RESTART_DISTANCE_M = 120;

export const NO_TURNS: RouteTurns = {forward: [], backward: []};

export interface UpcomingTurn {
  direction: TurnDirection;
  streetName: string | null;
  /** The distance from the runner. */
  aheadM: number;
}

function buildUpcomingTurn({distanceM, ...turn}: Turn, progressM: number): UpcomingTurn {
  return {...turn, aheadM: distanceM - progressM};
}

export function listUpcomingTurns(turns: Turn[], progressM: number, count: number): UpcomingTurn[] {
  const index = sortedLastIndexBy(turns, {distanceM: progressM} as Turn, 'distanceM');
  return turns.slice(index, index + count).map(turn => buildUpcomingTurn(turn, progressM));
}

/** Decides when each turn is spoken, so that it is spoken once and after the turn before it. */
export class TurnSchedule {
  private lastAnnouncedM = -Infinity;

  /** Returns no turn, one, or two that are joined. */
  takeDueTurns(turns: Turn[], progressM: number): UpcomingTurn[] {
    if (progressM < this.lastAnnouncedM - RESTART_DISTANCE_M) {
      this.lastAnnouncedM = -Infinity;
    }
    if (progressM < this.lastAnnouncedM - SPEECH_LEAD_M) {
      return [];
    }
    const searchStartM = Math.max(progressM, this.lastAnnouncedM + SPEECH_LEAD_M);
    const [first, second] = listUpcomingTurns(turns, searchStartM, 2).map(turn => ({
      ...turn,
      aheadM: turn.aheadM + searchStartM - progressM,
    }));
    if (!first || first.aheadM > ANNOUNCEMENT_DISTANCE_M) {
      return [];
    }
    const isJoined = second !== undefined && second.aheadM - first.aheadM <= MAX_JOINED_GAP_M;
    if (isJoined && second.aheadM > MAX_JOINED_DISTANCE_M) {
      return [];
    }
    this.lastAnnouncedM = progressM + (isJoined ? second : first).aheadM;
    return isJoined ? [first, second] : [first];
  }
}

import {clamp} from 'lodash';
import moment from 'moment';

import type {Schemas} from '../services/api/schemas';

export const MAX_CHALLENGE_DAY_COUNT = 366;

export type Challenge = Schemas['ChallengeResponse'];
export type ChallengeRules = Schemas['ChallengeRules'];
export type ChallengeMetric = Challenge['metric'];
export type Standing = Schemas['Standing'];
export type JoinedChallenge = Challenge & {progress: Schemas['ChallengeProgress']};
type ChallengeDates = Pick<Challenge, 'startDate' | 'endDate'>;

export function isJoined(challenge: Challenge): challenge is JoinedChallenge {
  return challenge.progress !== null;
}

export function countChallengeDays({startDate, endDate}: ChallengeDates): number {
  return moment(endDate).diff(startDate, 'days') + 1;
}

export function getChallengePhase(
  {startDate, endDate}: ChallengeDates,
  today: string,
): 'upcoming' | 'active' | 'finished' {
  if (today < startDate) {
    return 'upcoming';
  }
  return today > endDate ? 'finished' : 'active';
}

/** Today included. */
export function countRemainingDays(challenge: ChallengeDates, today: string): number {
  return clamp(moment(challenge.endDate).diff(today, 'days') + 1, 0, countChallengeDays(challenge));
}

/** The total that counts towards the target: everyone's, or the user's own. */
export function getCountedTotal({mode, progress}: JoinedChallenge): number {
  return mode === 'team' ? progress.teamTotal : progress.ownTotal;
}

export function isTargetReached(challenge: JoinedChallenge): boolean {
  return getCountedTotal(challenge) >= challenge.target;
}

/** How far the total is above an even pace up to yesterday. Today's share is not due yet. */
export function calculateLead(challenge: JoinedChallenge, today: string): number {
  const elapsedFraction = 1 - countRemainingDays(challenge, today) / countChallengeDays(challenge);
  return getCountedTotal(challenge) - challenge.target * elapsedFraction;
}

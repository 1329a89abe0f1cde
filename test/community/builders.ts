import type {
  AppNotification,
  PersonProfile,
  SharedWorkout,
  WorkoutComment,
} from '../../src/domain/community';
import {NOW_MS} from '../support/builders';

const JONAS = {id: 'jonas', displayName: 'Jonas Okafor'};
const CREATED_AT = new Date(NOW_MS).toISOString();

export function buildPage<Item>(...items: Item[]) {
  return {items, nextCursor: null};
}

export function buildSharedWorkout(overrides: Partial<SharedWorkout> = {}): SharedWorkout {
  return {
    id: 'run',
    owner: JONAS,
    activityTypeId: 1,
    title: 'Harbour run',
    privacy: 'public',
    startAt: CREATED_AT,
    distanceM: 9900,
    movingS: 2940,
    polyline: '_p~iF~ps|U_ulLnnqC',
    recordKinds: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<PersonProfile> = {}): PersonProfile {
  return {
    ...JONAS,
    isFollowee: false,
    isFollower: false,
    followerCount: 0,
    followeeCount: 0,
    workoutCount: 0,
    ...overrides,
  };
}

export function buildComment(): WorkoutComment {
  return {id: 'comment', author: JONAS, text: 'Windy today', createdAt: CREATED_AT};
}

export function buildNotification(overrides: Partial<AppNotification> = {}): AppNotification {
  return {
    id: 'notification',
    kind: 'follow',
    targetId: JONAS.id,
    isRead: false,
    createdAt: CREATED_AT,
    actor: JONAS,
    workoutTitle: null,
    commentText: null,
    planAdjustment: null,
    ...overrides,
  };
}

import type {Schemas} from '../services/api/schemas';

export type Person = Schemas['Person'];
export type PersonSummary = Schemas['PersonSummary'];
export type PersonProfile = Schemas['PersonProfile'];
export type SharedWorkout = Schemas['SharedWorkout'];
export type Audience = 'friends' | 'everyone';
export type WorkoutComment = Schemas['CommentResponse'];
export interface CommentThread {
  kind: 'workout' | 'challenge';
  id: string;
}
export type AppNotification = Schemas['NotificationResponse'];
export type NotificationTarget = Pick<AppNotification, 'kind' | 'targetId'>;
export type ReportedContent = Pick<
  Schemas['ReportCreate'],
  'contentKind' | 'contentId' | 'shareToken'
>;

export function applyLike(workout: SharedWorkout, isLiked: boolean): SharedWorkout {
  const likeCount = workout.likeCount + Number(isLiked) - Number(workout.isLiked);
  return {...workout, isLiked, likeCount};
}

export function getRelationship(person: Person): 'friend' | 'followee' | 'follower' | 'stranger' {
  if (person.isFollowee) {
    return person.isFollower ? 'friend' : 'followee';
  }
  return person.isFollower ? 'follower' : 'stranger';
}

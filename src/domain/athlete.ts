import type {Schemas} from '../services/api/schemas';

export type User = Schemas['UserResponse'];
export type VoiceSettings = Schemas['VoiceSettings'];
export type CueStat = VoiceSettings['stats'][number];

const PROFILE_FIELDS = ['displayName', 'birthYear', 'sex', 'weightKg', 'heightCm'] as const;

/** A user who has completed profile setup. */
export type Athlete = User & {[Field in (typeof PROFILE_FIELDS)[number]]: NonNullable<User[Field]>};

const DEFAULT_VOICE_SETTINGS: VoiceSettings = {
  enabled: true,
  intervalKind: 'distance',
  intervalValue: 1,
  stats: ['distance', 'duration', 'pace'],
  voiceId: null,
};

export function isProfileComplete(user: User): user is Athlete {
  return PROFILE_FIELDS.every(field => user[field] !== null);
}

export function getVoiceSettings(user: User): VoiceSettings {
  return user.voiceSettings ?? DEFAULT_VOICE_SETTINGS;
}

export function calculateAgeYears(birthYear: number, timeMs: number): number {
  return new Date(timeMs).getUTCFullYear() - birthYear;
}

export function hasPremium(user: User, nowMs: number): boolean {
  return user.premiumUntil !== null && Date.parse(user.premiumUntil) > nowMs;
}

export const MAX_PHOTOS_PER_WORKOUT = 4;

export type PhotoSize = 'thumbnail' | 'full';

/** A photo that this phone has not uploaded yet. */
export interface PendingPhoto {
  id: string;
  /** Null for the profile photo. */
  workoutId: string | null;
  /** The code with which the server refused it. */
  errorCode: string | null;
}

export function buildJpegUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

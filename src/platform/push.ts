import type {NotificationTarget} from '../domain/community';
import type {Unsubscribe} from './subscription';

export interface PushMessage extends NotificationTarget {
  text: string;
  /** True when the user tapped the message, and false when it arrived while the app was open. */
  isOpened: boolean;
}

export interface Push {
  /** Resolves with false when the user refuses. */
  requestPermission(): Promise<boolean>;
  /** This installation's address at the push provider, or null without permission. */
  getToken(): Promise<string | null>;
  /** A message that launched the app is delivered to the first listener. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

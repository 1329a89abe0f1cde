import type {CreateAxiosDefaults} from 'axios';

import type {Unsubscribe} from './subscription';

export interface ApiTransport extends Pick<CreateAxiosDefaults, 'adapter'> {
  baseURL: string;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status, and again on each change. */
  watchStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

import {type AxiosAdapter, AxiosError} from 'axios';
import type {StoreApi} from 'zustand/vanilla';

import type {NetworkStatus} from '../../src/platform/network';
import type {Unsubscribe} from '../../src/platform/subscription';

export class FakeNetworkStatus implements NetworkStatus {
  constructor(readonly store: StoreApi<{isOnline: boolean}>) {}

  watchStatus(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.store.getState().isOnline);
    return this.store.subscribe(state => listener(state.isOnline));
  }

  setOnline(isOnline: boolean): void {
    this.store.setState({isOnline});
  }

  /** Returns an axios adapter that fails while this fake is offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.store.getState().isOnline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    };
  }
}

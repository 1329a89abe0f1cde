import {once} from 'lodash';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStore} from '../platform/storage';

/** A zustand store that is loaded from `storage` and written back on each change. */
export async function createPersistedStore<State>(
  storage: KeyValueStore,
  key: string,
  defaultState: State,
): Promise<StoreApi<State>> {
  const store = createStore(
    persist(() => defaultState, {
      name: key,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

/** A zustand store in which a listener's exception reaches neither the writer nor other listeners. */
export function createIsolatedStore<State>(initialState: State): StoreApi<State> {
  const store = createStore(() => initialState);
  return {
    ...store,
    subscribe: listener => {
      // eslint-disable-next-line no-console -- a rethrown error would end the app and its recording
      const logFirstError = once((error: unknown) => console.error(error));
      return store.subscribe((state, previousState) => {
        try {
          listener(state, previousState);
        } catch (error) {
          logFirstError(error);
        }
      });
    },
  };
}

import {isEqual, omit} from 'lodash';
import mitt from 'mitt';
import {createStore} from 'zustand/vanilla';

import type {Unsubscribe} from '../../src/platform/subscription';
import type {PairedWatch, WatchBridge, WatchListener} from '../../src/platform/watchBridge';
import type {FakeEnvironment} from './fakeEnvironment';
import {FakeWatch} from './watch/FakeWatch';
import {FAKE_WATCH_NAME} from './watch/FakeWatchSession';

interface ConnectionState {
  isPaired: boolean;
  isAppInstalled: boolean;
  isReachable: boolean;
  /** The next message of this type is lost. */
  droppedType: string | null;
}

/** The connection between the app and a `FakeWatch`. Both ends exchange the protocol's JSON. */
export class FakeWatchBridge implements WatchBridge {
  readonly store = createStore<ConnectionState>(() => ({
    isPaired: true,
    isAppInstalled: true,
    isReachable: true,
    droppedType: null,
  }));
  /** Tests listen here to see a message, and emit here to deliver one. */
  readonly events = mitt<{toPhone: string; toWatch: string}>();
  readonly watch: FakeWatch;

  constructor(environment: FakeEnvironment) {
    this.watch = new FakeWatch(environment, json => this.transmitMessage('toPhone', json));
    this.events.on('toWatch', json => this.watch.receiveMessage(json));
  }

  async findPairedWatch(): Promise<PairedWatch | null> {
    const {isPaired, isAppInstalled} = this.store.getState();
    return isPaired ? {name: FAKE_WATCH_NAME, isAppInstalled} : null;
  }

  sendMessage(json: string, isDurable: boolean): void {
    if (isDurable || this.watch.store.getState().screen !== 'closed') {
      this.transmitMessage('toWatch', json);
    }
  }

  addListener({onMessage, onPairingChange}: WatchListener): Unsubscribe {
    const unsubscribe = this.store.subscribe((current, previous) => {
      if (!isEqual(omit(current, 'droppedType'), omit(previous, 'droppedType'))) {
        onPairingChange();
      }
    });
    this.events.on('toPhone', onMessage);
    return () => {
      unsubscribe();
      this.events.off('toPhone', onMessage);
    };
  }

  private transmitMessage(direction: 'toPhone' | 'toWatch', json: string): void {
    const {isPaired, isReachable, droppedType} = this.store.getState();
    if (!isPaired || !isReachable) {
      return;
    }
    if (droppedType !== null && JSON.parse(json).type === droppedType) {
      this.store.setState({droppedType: null});
    } else {
      Promise.resolve().then(() => this.events.emit(direction, json));
    }
  }
}

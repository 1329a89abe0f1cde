import type {Unsubscribe} from './subscription';

export interface PairedWatch {
  name: string;
  isAppInstalled: boolean;
}

export interface WatchListener {
  onMessage(json: string): void;
  /** Also called when the watch becomes reachable. */
  onPairingChange(): void;
}

/** Carries the messages of docs/watch-protocol.md. It may lose, delay, repeat or reorder them. */
export interface WatchBridge {
  findPairedWatch(): Promise<PairedWatch | null>;
  /** A durable message is also delivered to a watch app that is not running. */
  sendMessage(json: string, isDurable: boolean): void;
  addListener(listener: WatchListener): Unsubscribe;
}

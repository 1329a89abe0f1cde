import type {WatchBridge} from '../watchBridge';
import NativeWatchBridge from './specs/NativeWatchBridge';

export const nativeWatchBridge: WatchBridge = {
  // A promise that Objective-C resolves with nil yields undefined.
  findPairedWatch: async () => (await NativeWatchBridge.findPairedWatch()) ?? null,
  sendMessage: (json, isDurable) => NativeWatchBridge.sendMessage(json, isDurable),
  addListener(listener) {
    const subscriptions = [
      NativeWatchBridge.onMessage(json => listener.onMessage(json)),
      NativeWatchBridge.onPairingChange(() => listener.onPairingChange()),
    ];
    NativeWatchBridge.activateSession();
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};

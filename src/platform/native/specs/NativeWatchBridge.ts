import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** No event is emitted before this call. Calling it again is harmless. */
  activateSession(): void;
  findPairedWatch(): Promise<{name: string; isAppInstalled: boolean} | null>;
  sendMessage(json: string, isDurable: boolean): void;
  readonly onMessage: CodegenTypes.EventEmitter<string>;
  readonly onPairingChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchBridge');

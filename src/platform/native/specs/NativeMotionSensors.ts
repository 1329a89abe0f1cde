import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Starts each available and permitted sensor. Calling it again is harmless. */
  startUpdates(): void;
  stopUpdates(): void;
  /** Steps per minute. */
  readonly onCadence: CodegenTypes.EventEmitter<number>;
  /** Hectopascals. */
  readonly onPressure: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MotionSensors');

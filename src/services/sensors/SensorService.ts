import {once, some, truncate} from 'lodash';
import {v5 as deriveUuid} from 'uuid';

import {hasPremium} from '../../domain/athlete';
import {type Connection, SENSOR_IDS, type SensorId} from '../../domain/connections/connection';
import {isActiveStatus} from '../../domain/recording/recording';
import {buildNewShoe, MAX_SHOE_NAME_LENGTH} from '../../domain/shoes';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {ConnectionRegistry} from '../connections/ConnectionRegistry';
import type {CoreServices} from '../coreServices';
import {watchPhoneSensors} from './phoneSensors';
import {SENSOR_PROFILES} from './sensorProfiles';
import {subscribeToSensor} from './sensorSubscription';

interface PairedSensor extends Connection {
  peripheralId: string;
}

/** Runs the paired Bluetooth sensors and the phone's own while a screen or recording needs them. */
export class SensorService {
  readonly registry: ConnectionRegistry<SensorId, PairedSensor>;
  private readonly subscriptions = new Map<SensorId | 'phone', Unsubscribe>();
  private retainCount = 0;
  private isStopped = false;

  constructor(private readonly services: CoreServices) {
    this.registry = new ConnectionRegistry(services, 'sensors');
  }

  startService(): Unsubscribe {
    this.registry.loadConnections();
    return combineSubscriptions([
      this.registry.store.subscribe(() => this.updateSubscriptions()),
      this.services.recorder.store.subscribe((current, previous) => {
        if (current?.status !== previous?.status) {
          this.updateSubscriptions();
        }
      }),
      () => {
        this.isStopped = true;
        this.registry.closeRegistry();
        this.updateSubscriptions();
      },
    ]);
  }

  /** Runs the sensors without a recording, until the returned function is called. */
  retainSensors(): Unsubscribe {
    this.retainCount += 1;
    this.updateSubscriptions();
    return once(() => {
      this.retainCount -= 1;
      this.updateSubscriptions();
    });
  }

  pairSensor(id: SensorId, peripheralId: string, name: string): void {
    this.registry.setConnection(id, {peripheralId, name, lastSyncAtMs: null, errorCode: null});
    if (id === 'shoeSensor') {
      this.addSensorShoe(peripheralId, name);
    }
    this.syncSensor(id);
  }

  unpairSensor(id: SensorId): void {
    this.registry.setConnection(id, undefined);
    this.registry.finishSync(id, null);
  }

  /** A sensor stores no data, so a sync connects until the next value or failure. */
  syncSensor(id: SensorId): void {
    this.registry.beginSync(id);
  }

  private addSensorShoe(peripheralId: string, name: string): void {
    const {adapters, cache, userId} = this.services;
    const id = deriveUuid(`shoe:${peripheralId}`, userId);
    if (!some(cache.listShoes(), {id})) {
      const shoeName = truncate(name, {length: MAX_SHOE_NAME_LENGTH});
      cache.saveShoe(buildNewShoe(id, shoeName, adapters.clock.getTimeMs()));
    }
  }

  /** Premium is judged at the start of a recording, which an expiry never interrupts. */
  private canUseSensor(id: SensorId): boolean {
    const {adapters, recorder, findAthlete} = this.services;
    const athlete = findAthlete();
    const snapshot = recorder.store.getState();
    const timeMs = snapshot ? Date.parse(snapshot.startAt) : adapters.clock.getTimeMs();
    const isEntitled = id !== 'shoeSensor' || (athlete !== null && hasPremium(athlete, timeMs));
    return isEntitled && this.registry.findConnection(id) !== undefined;
  }

  private updateSubscriptions(): void {
    const isRecording = isActiveStatus(this.services.recorder.store.getState()?.status);
    const isInUse = !this.isStopped && (isRecording || this.retainCount > 0);
    this.setSubscription('phone', isInUse, () => watchPhoneSensors(this.services));
    for (const id of SENSOR_IDS) {
      const isNeeded = (isInUse || this.registry.isSyncing(id)) && this.canUseSensor(id);
      this.setSubscription(id, isNeeded, () => this.watchSensor(id));
    }
  }

  private setSubscription(
    key: SensorId | 'phone',
    isNeeded: boolean,
    subscribe: () => Unsubscribe,
  ): void {
    if (!isNeeded) {
      this.subscriptions.get(key)?.();
      this.subscriptions.delete(key);
    } else if (!this.subscriptions.has(key)) {
      this.subscriptions.set(key, subscribe());
    }
  }

  private watchSensor(id: SensorId): Unsubscribe {
    const {registry, services} = this;
    const {characteristic, reportValue} = SENSOR_PROFILES[id];
    const {peripheralId} = registry.findConnection(id)!;
    return subscribeToSensor(services.adapters, peripheralId, characteristic, {
      onConnect: () => registry.finishSync(id, null),
      onValue: bytes => {
        reportValue(bytes, services.sensorReadings);
        if (registry.isSyncing(id)) {
          registry.finishSync(id, null);
        }
      },
      onFailure: errorCode => {
        if (registry.isSyncing(id) || registry.findConnection(id)?.errorCode !== errorCode) {
          registry.finishSync(id, errorCode);
        }
      },
    });
  }
}

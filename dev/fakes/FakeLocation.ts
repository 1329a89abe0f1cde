import mitt from 'mitt';

import type {LocationFix, LocationListener, LocationProvider} from '../../src/platform/location';
import type {Unsubscribe} from '../../src/platform/subscription';
import type {FakePermissions} from './FakePermissions';

export class FakeLocation implements LocationProvider {
  private readonly events = mitt<{fix: LocationFix}>();

  constructor(private readonly permissions: FakePermissions) {}

  watchLocation(listener: LocationListener): Unsubscribe {
    const handleFix = (fix: LocationFix): void =>
      this.permissions.store.getState().location === 'granted'
        ? listener.onFix(fix)
        : listener.onUnavailable();
    this.events.on('fix', handleFix);
    return () => this.events.off('fix', handleFix);
  }

  emitFix(fix: LocationFix): void {
    this.events.emit('fix', fix);
  }
}

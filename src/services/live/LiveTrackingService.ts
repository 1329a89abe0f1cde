// SLOT: the feature owner replaces this file.
import type {CoreServices} from '../coreServices';
import type {Unsubscribe} from '../../platform/subscription';

export class LiveTrackingService {
  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    return () => {};
  }
}

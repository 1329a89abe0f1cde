import {noop, once} from 'lodash';

import {i18n} from '../../core/i18n';
import {showErrorMessage} from '../../core/toast';
import {getActivityType} from '../../domain/activityCatalog';
import type {ForegroundService} from '../../platform/foregroundService';
import type {LocationProvider} from '../../platform/location';
import type {Unsubscribe} from '../../platform/subscription';

interface Dependencies {
  foregroundService: ForegroundService;
  location: LocationProvider;
}

/**
 * Keeps the app running while the screen is locked: Android through the foreground service, and iOS
 * through location updates. Both systems may refuse to start these from the background.
 */
export class BackgroundExecution {
  private retainCount = 0;
  private activityTypeId: number | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  /** Lasts until every returned function has been called. */
  retainExecution(activityTypeId: number): Unsubscribe {
    const {foregroundService, location} = this.dependencies;
    const {name, usesGps} = getActivityType(activityTypeId);
    this.retainCount += 1;
    if (activityTypeId !== this.activityTypeId) {
      this.activityTypeId = activityTypeId;
      foregroundService
        .startService({title: name, body: i18n.t('recording.notification'), usesLocation: usesGps})
        .catch(() => showErrorMessage(i18n.t('recording.backgroundFailed')));
    }
    const stopLocation = usesGps
      ? location.watchLocation({onFix: noop, onUnavailable: noop})
      : noop;
    return once(() => {
      stopLocation();
      this.retainCount -= 1;
      if (this.retainCount === 0) {
        this.activityTypeId = null;
        foregroundService.stopService();
      }
    });
  }
}

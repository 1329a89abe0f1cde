/** Fakes that only record what the app asked the device to do. */
import {createStore} from 'zustand/vanilla';

import type {Display} from '../../src/platform/display';
import type {ForegroundService} from '../../src/platform/foregroundService';
import type {Haptics} from '../../src/platform/haptics';
import type {Sharing} from '../../src/platform/sharing';

export class FakeDisplay implements Display {
  isKeptAwake = false;

  hideLaunchScreen(): void {}

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }
}

export class FakeForegroundService implements ForegroundService {
  readonly store = createStore(() => ({isRunning: false}));

  async startService(): Promise<void> {
    this.store.setState({isRunning: true});
  }

  async stopService(): Promise<void> {
    this.store.setState({isRunning: false});
  }
}

export class FakeHaptics implements Haptics {
  pulseCount = 0;

  triggerPulse(): void {
    this.pulseCount += 1;
  }
}

export class FakeSharing implements Sharing {
  readonly store = createStore(() => ({sharedText: '', copiedText: ''}));

  async shareText(sharedText: string): Promise<void> {
    this.store.setState({sharedText});
  }

  copyText(copiedText: string): void {
    this.store.setState({copiedText});
  }
}

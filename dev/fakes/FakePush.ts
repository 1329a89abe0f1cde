import type {Permissions} from '../../src/platform/permissions';
import type {Push, PushMessage} from '../../src/platform/push';
import type {Unsubscribe} from '../../src/platform/subscription';

export class FakePush implements Push {
  private readonly listeners = new Set<(message: PushMessage) => void>();

  constructor(private readonly environment: {permissions: Permissions}) {}

  async requestPermission(): Promise<boolean> {
    return (await this.environment.permissions.requestPermission('notifications')) === 'granted';
  }

  async getToken(): Promise<string | null> {
    const status = await this.environment.permissions.checkPermission('notifications');
    return status === 'granted' ? 'fake-push-token' : null;
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** As with a push provider, a phone without a token receives nothing. */
  async emitMessage(message: PushMessage): Promise<void> {
    if (await this.getToken()) {
      this.listeners.forEach(listener => listener(message));
    }
  }
}

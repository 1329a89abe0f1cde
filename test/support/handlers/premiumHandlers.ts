import type {Subscription} from '../../../src/services/api/premium.api';
import type {InMemoryServer} from '../InMemoryServer';

/** POST /live-sessions has no default: its success makes the app open a socket. */
export function registerPremiumHandlers(server: InMemoryServer) {
  function buildSubscription(): Subscription {
    const {premiumUntil} = server.user;
    return {
      status: premiumUntil ? 'active' : 'none',
      premiumUntil,
      isTrialAvailable: !premiumUntil,
    };
  }

  server.setHandler('GET /subscription', buildSubscription);
  server.setHandler('POST /subscription/receipts', ({body}) => {
    server.user.premiumUntil = JSON.parse(body.receipt).expiresAt;
    return buildSubscription();
  });
  server.setHandler('DELETE /live-sessions/:sessionId', () => null);
}

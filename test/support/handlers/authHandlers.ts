import {omit} from 'lodash';

import {getVoiceSettings} from '../../../src/domain/athlete';
import type {InMemoryServer} from '../InMemoryServer';

export function registerAuthHandlers(server: InMemoryServer) {
  let tokenCount = 0;

  function issueTokens() {
    const claims = Buffer.from(JSON.stringify({sub: server.user.id})).toString('base64url');
    return {accessToken: `header.${claims}.${++tokenCount}`, refreshToken: 'refresh-token'};
  }

  server.setHandler('POST /auth/register', issueTokens);
  server.setHandler('POST /auth/session', issueTokens);
  server.setHandler('POST /auth/refresh', issueTokens);
  server.setHandler('POST /auth/sign-out', () => null);
  server.setHandler('GET /me', () => server.user);
  server.setHandler('PUT /me', ({body}) => {
    const voiceSettings = body.voiceSettings && {
      ...getVoiceSettings(server.user),
      ...body.voiceSettings,
    };
    return Object.assign(server.user, omit(body, 'updatedAt'), voiceSettings && {voiceSettings});
  });
}

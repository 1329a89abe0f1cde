import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

const CHALLENGE = {
  id: 'challenge-1',
  name: 'Harbour ten',
  metric: 'distance',
  mode: 'team',
  target: 10_000,
  activityFamilies: ['run'],
  startDate: '2026-05-01',
  endDate: '2026-05-31',
  countsManualEntries: true,
  status: 'joined',
  isCreator: false,
  memberCount: 1,
  progress: {teamTotal: 0, ownTotal: 0, ownRank: 1, commentCount: 0, inviteUrl: null},
};
const YESTERDAY = '2026-05-05';

async function openChallenge(overrides = {}) {
  const challenge = {...CHALLENGE, ...overrides};
  const standing = {id: 'person-1', displayName: 'Bo', photoId: null, total: 0, rank: 1};
  const phone = await startPhone();
  phone.server.setHandler('GET /challenges', () => [challenge]);
  phone.server.setHandler('GET /challenges/challenge-1', () => challenge);
  phone.server.setHandler('GET /challenges/challenge-1/standings', () => ({
    items: [standing],
    nextCursor: null,
  }));
  await renderApp(phone);
  await pressControl('Community', 'tab');
  await pressControl(/^(Challenges|See all challenges)/);
  await pressControl(/^Harbour ten/);
}

it('names no rank before any member has a total', async () => {
  await openChallenge();

  await screen.findByText('Bo');
  expect(screen.queryByText(/^You are number/)).toBeNull();
});

it('offers no invitations once a challenge has finished', async () => {
  await openChallenge({endDate: YESTERDAY});

  await screen.findByText('Bo');
  expect(screen.queryByRole('button', {name: 'Invite'})).toBeNull();
});

it('does not offer to join a finished challenge', async () => {
  await openChallenge({endDate: YESTERDAY, status: 'invited', progress: null});

  await screen.findByText(/too late to join/);
  expect(screen.queryByRole('button', {name: 'Join the challenge'})).toBeNull();
});

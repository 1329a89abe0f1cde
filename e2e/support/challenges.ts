import {randomUUID} from 'node:crypto';

import {getFutureDate} from './plans';
import type {Account} from './server';

/** 10 km of running together, from five days ago until in five days. */
export async function createChallenge(creator: Account, overrides = {}) {
  const id = randomUUID();
  await creator.api.post('/challenges', {
    id,
    name: 'Harbour ten',
    metric: 'distance',
    mode: 'team',
    target: 10_000,
    activityFamilies: ['run'],
    startDate: getFutureDate(-5),
    endDate: getFutureDate(5),
    countsManualEntries: true,
    ...overrides,
  });
  const inviteUrl: string = (await creator.api.get(`/challenges/${id}`)).data.progress.inviteUrl;
  return {id, inviteUrl, inviteToken: inviteUrl.split('/').at(-1)};
}

export async function joinChallenge(account: Account, {inviteToken}: {inviteToken: string}) {
  await account.api.put(`/challenge-links/${inviteToken}/membership`);
}

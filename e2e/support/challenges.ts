import {randomUUID} from 'node:crypto';

import moment from 'moment';

import type {Account} from './server';

export function formatDateIn(dayCount: number) {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}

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
    startDate: formatDateIn(-5),
    endDate: formatDateIn(5),
    countsManualEntries: true,
    ...overrides,
  });
  const inviteUrl: string = (await creator.api.get(`/challenges/${id}`)).data.progress.inviteUrl;
  return {id, inviteUrl, inviteToken: inviteUrl.split('/').at(-1)};
}

export async function joinChallenge(account: Account, {inviteToken}: {inviteToken: string}) {
  await account.api.put(`/challenge-links/${inviteToken}/membership`);
}

import {screen} from '@testing-library/react-native';

import {NetworkError} from '../support/InMemoryServer';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildPage, buildProfile} from './builders';

async function openFindPeople(phone: TestPhone) {
  phone.server.setHandler('GET /feed', () => new Promise(() => {}));
  await renderApp(phone);
  await pressControl('Community', 'tab');
  await pressControl('Find people');
}

describe('people', () => {
  it('searches for the trimmed name', async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /people/search', () => buildPage(buildProfile()));
    await openFindPeople(phone);

    await typeText('Search by name', ' jonas ');

    await screen.findByText('Jonas Okafor');
    expect(phone.server.listRequests('GET /people/search')).toMatchObject([
      {params: {text: 'jonas'}},
    ]);
  });

  it('asks before unfollowing a friend', async () => {
    const phone = await startPhone();
    const friend = buildProfile({isFollowee: true, isFollower: true});
    phone.server.setHandler('GET /people/suggestions', () => buildPage(friend));
    await openFindPeople(phone);

    await pressControl('Following Jonas Okafor');

    expect(await screen.findByText('Unfollow Jonas Okafor?')).toBeOnTheScreen();
  });

  it('reports a failure to remove a follower and keeps them listed', async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /people/:personId', () =>
      buildProfile({id: phone.server.user.id}),
    );
    phone.server.setHandler('GET /people/:personId/followers', () => buildPage(buildProfile()));
    phone.server.failEndpoint('DELETE /me/followers/jonas', new NetworkError());
    await openFindPeople(phone);
    await pressControl('Your profile');
    await pressControl(/Followers/);
    await pressControl('Remove Jonas Okafor');

    await pressControl('Remove');

    expect(await screen.findByText(/^We cannot reach Waypace/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Jonas Okafor')).toBeVisible();
  });
});

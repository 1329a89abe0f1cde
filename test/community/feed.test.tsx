import {act, screen, waitFor} from '@testing-library/react-native';

import {HttpError} from '../support/InMemoryServer';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildComment, buildPage, buildProfile, buildSharedWorkout} from './builders';

const LIKE_ENDPOINT = 'PUT /shared-workouts/run/like';
const COMMENT_ENDPOINT = 'POST /shared-workouts/run/comments';

async function openFeed(phone: TestPhone, workout = buildSharedWorkout()) {
  phone.server.setHandler('GET /feed', () => buildPage(workout));
  phone.server.setHandler('GET /shared-workouts/run', () => workout);
  await openCommunityTab(phone);
  await screen.findByText(workout.title);
}

async function openCommunityTab(phone: TestPhone) {
  await renderApp(phone);
  await pressControl('Community', 'tab');
}

function setOnline(phone: TestPhone, isOnline: boolean) {
  return act(async () => phone.adapters.networkStatus.setOnline(isOnline));
}

describe('feed', () => {
  it("shows a workout in the viewer's units", async () => {
    await openFeed(await startPhone({athlete: {units: 'imperial'}}));

    expect(screen.getByLabelText('Distance: 6.15 mi')).toBeVisible();
    expect(screen.getByLabelText('Pace: 7:58 /mi')).toBeVisible();
  });

  it('shows the totals of a workout without a map', async () => {
    await openFeed(await startPhone(), buildSharedWorkout({polyline: null}));

    expect(screen.getByLabelText('Distance: 9.90 km')).toBeVisible();
    expect(screen.getByLabelText('Pace: 4:57 /km')).toBeVisible();
    expect(screen.getByLabelText('Time: 49:00')).toBeVisible();
  });

  it('appends the next page', async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /feed', ({params}) =>
      params.cursor === 'next'
        ? buildPage(buildSharedWorkout({id: 'older', title: 'Older run'}))
        : {items: [buildSharedWorkout()], nextCursor: 'next'},
    );
    await openCommunityTab(phone);

    await pressControl('Show more');

    expect(await screen.findByText('Older run')).toBeVisible();
    expect(screen.getByText('Harbour run')).toBeVisible();
  });

  it('suggests people when it is empty', async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /people/suggestions', () => buildPage(buildProfile()));

    await openCommunityTab(phone);

    expect(await screen.findByLabelText('Follow Jonas Okafor')).toBeVisible();
  });

  it('says so when an opened workout is no longer shared', async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /feed', () => buildPage(buildSharedWorkout()));
    await openCommunityTab(phone);

    await pressControl('0 comments');

    expect(await screen.findByText('This workout is not available')).toBeVisible();
  });
});

describe('likes', () => {
  /** Returns the function that refuses the request, which has no response until then. */
  async function likeWorkout() {
    const phone = await startPhone();
    let rejectRequest;
    phone.server.setHandler(
      LIKE_ENDPOINT,
      () => new Promise((_, reject) => (rejectRequest = reject)),
    );
    await openFeed(phone);
    await pressControl('Like, 0 likes');
    return async () => rejectRequest(new HttpError(403));
  }

  it('shows a like before the server responds', async () => {
    await likeWorkout();

    expect(await screen.findByLabelText('Unlike, 1 like')).toBeVisible();
  });

  it('rolls a like back when the server refuses', async () => {
    const refuseRequest = await likeWorkout();
    await screen.findByLabelText('Unlike, 1 like');

    await act(refuseRequest);

    expect(await screen.findByLabelText('Like, 0 likes')).toBeVisible();
  });

  it('sends a like made offline once, after reconnecting', async () => {
    const phone = await startPhone();
    phone.server.setHandler(LIKE_ENDPOINT, () => null);
    await openFeed(phone);
    await setOnline(phone, false);
    await pressControl('Like, 0 likes');

    await setOnline(phone, true);

    await waitFor(() => expect(phone.services.queryClient.isMutating()).toBe(0));
    expect(phone.server.listRequests(LIKE_ENDPOINT)).toHaveLength(1);
  });
});

describe('comments', () => {
  it('sends a comment made offline once, after reconnecting', async () => {
    const phone = await startPhone();
    phone.server.setHandler(COMMENT_ENDPOINT, () => null);
    await openFeed(phone);
    await setOnline(phone, false);
    await pressControl('0 comments');
    await typeText('Add a comment', ' Strong work ');
    await pressControl('Send comment');
    await screen.findByText('Waiting to send');

    await setOnline(phone, true);

    await waitFor(() => expect(phone.services.queryClient.isMutating()).toBe(0));
    expect(phone.server.listRequests(COMMENT_ENDPOINT)).toMatchObject([
      {body: {text: 'Strong work'}},
    ]);
  });

  it.each([
    {isOwner: true, expectedCount: 1},
    {isOwner: false, expectedCount: 0},
  ])(
    "offers to delete another's comment to the workout's owner only: %o",
    async ({isOwner, expectedCount}) => {
      const phone = await startPhone();
      phone.server.setHandler('GET /shared-workouts/run/comments', () => buildPage(buildComment()));
      await openFeed(phone, buildSharedWorkout(isOwner ? {owner: phone.server.user} : {}));
      await pressControl('0 comments');

      await pressControl('More actions: Comment by Jonas Okafor');

      expect(screen.queryAllByText('Delete comment')).toHaveLength(expectedCount);
    },
  );

  it('keeps a comment that is too long in the field', async () => {
    await openFeed(await startPhone());
    await pressControl('0 comments');
    await typeText('Add a comment', 'a'.repeat(1001));

    await pressControl('Send comment');

    expect(await screen.findByText('Use at most 1000 characters.')).toBeVisible();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('a'.repeat(1001));
  });
});

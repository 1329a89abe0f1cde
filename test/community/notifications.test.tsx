import {act, screen, waitFor} from '@testing-library/react-native';

import type {PushMessage} from '../../src/platform/push';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildNotification, buildPage, buildProfile, buildSharedWorkout} from './builders';

async function startPhoneWithNotification(notification = buildNotification()) {
  const phone = await startPhone();
  phone.server.setHandler('GET /notifications', () => buildPage(notification));
  phone.server.setHandler('GET /notifications/unread', () => ({count: 1}));
  phone.server.setHandler('GET /people/jonas', () => buildProfile());
  phone.server.setHandler('GET /shared-workouts/run', () => buildSharedWorkout());
  await renderApp(phone);
  return phone;
}

async function emitMessage(phone: TestPhone, overrides: Partial<PushMessage>) {
  const message = {
    kind: 'like',
    targetId: 'run',
    text: 'Jonas liked your run',
    isOpened: true,
  } as const;
  await act(() => phone.adapters.push.emitMessage({...message, ...overrides}));
  await flushUpdates();
}

describe('notification list', () => {
  it('marks the shown notifications as read', async () => {
    const createdAt = '2026-05-04T07:00:00.123456Z';
    const phone = await startPhoneWithNotification(buildNotification({createdAt}));

    await pressControl('Notifications, 1 new');

    await waitFor(() =>
      expect(phone.server.listRequests('POST /notifications/read')).toMatchObject([
        {body: {until: createdAt}},
      ]),
    );
  });

  it('works after the push permission was refused', async () => {
    const phone = await startPhoneWithNotification();
    phone.adapters.permissions.store.setState({notifications: 'blocked'});

    await pressControl('Notifications, 1 new');

    expect(await screen.findByText('Started following you')).toBeVisible();
  });
});

describe('push messages', () => {
  it.each([
    {kind: 'like', targetId: 'run', expectedHeading: 'Comments'},
    {kind: 'follow', targetId: 'jonas', expectedHeading: 'Jonas Okafor'},
    {kind: 'plan', targetId: 'plan', expectedHeading: 'Plans'},
  ] as const)(
    'opens the screen of a tapped $kind message',
    async ({expectedHeading, ...target}) => {
      const phone = await startPhoneWithNotification();

      await emitMessage(phone, target);

      expect(await screen.findByRole('heading', {name: expectedHeading})).toBeOnTheScreen();
    },
  );

  it('shows a message that arrives in the open app without leaving the screen', async () => {
    const phone = await startPhoneWithNotification();

    await emitMessage(phone, {isOpened: false});

    expect(await screen.findByText('Jonas liked your run')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour run')).toBeNull();
  });
});

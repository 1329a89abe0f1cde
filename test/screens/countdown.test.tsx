import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

beforeAll(() => {
  AppState.currentState = 'active';
});

it('starts recording when the phone is locked during the countdown', async () => {
  await renderApp(await startPhone());
  await pressControl('Start');
  await pressControl('Start run');
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];

  await act(async () => subscriptions.forEach(([, listener]) => listener('background')));

  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});

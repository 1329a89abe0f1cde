import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '../../src/App';
import type {TestPhone} from './testPhone';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Mounts the whole app on a phone from `startPhone`. */
export async function renderApp(phone: TestPhone) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App adapters={phone.adapters} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

/** Lets pending queries and storage calls finish, and renders their results. */
export async function flushUpdates() {
  await act(() => new Promise(resolve => setTimeout(resolve, 10)));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

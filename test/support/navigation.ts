import {pressControl, renderApp} from './renderApp';
import type {TestPhone} from './testPhone';

/** Opens Account and then presses each of `controlNames`. */
export async function openAccount(phone: TestPhone, ...controlNames: (string | RegExp)[]) {
  await renderApp(phone);
  for (const name of ['Account', ...controlNames]) {
    await pressControl(name);
  }
  return phone;
}

export async function openRecording(phone: TestPhone) {
  await renderApp(phone);
  await pressControl('Return to your recording');
}

import {pressControl, renderApp} from '../support/renderApp';
import type {TestPhone} from '../support/testPhone';

/** Opens Account and then presses each of `controlNames`. */
export async function openAccount(phone: TestPhone, ...controlNames: string[]) {
  await renderApp(phone);
  for (const name of ['Account', ...controlNames]) {
    await pressControl(name);
  }
  return phone;
}

import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 10_000});

// Services and animations update the UI on their own schedule, and tests wait with `findBy`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The query cache's expiry timers last for days and must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timerId => clearTimeout(timerId),
  clearInterval: timerId => clearInterval(timerId),
});

// react-native-modal reads the deprecated InteractionManager whenever a dialog opens.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};

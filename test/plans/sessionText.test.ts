import {describeSession} from '../../src/utils/sessionText';
import {buildDistanceStep, buildSession} from './planBuilders';

it('rounds a steady run in miles as its heading does', () => {
  const session = buildSession({steps: [buildDistanceStep('steady', 11_500)]});

  expect(describeSession(session, null, 'imperial')).toBe('7.1 mi at a chatting pace');
});

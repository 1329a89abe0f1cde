import {waitFor} from '@testing-library/react-native';
import {round} from 'lodash';

import {encodePolyline} from '../../src/domain/polyline';
import {runNorth, startRecordingPhone} from '../support/recording';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildPath, buildRoute, type Offset} from './builders';

function runStraight(phone: TestPhone, distanceM: number, from: Offset, towards: Offset) {
  return phone.adapters.replay.simulateRun({
    distanceM,
    speedMps: 4,
    path: buildPath(from, towards),
  });
}

function listRouteCues(phone: TestPhone) {
  return phone.adapters.speech.spokenTexts.filter(text => text.includes('route'));
}

function getRemainingM(phone: TestPhone) {
  return round(phone.services.routeGuide.store.getState().remainingM, -2);
}

it('says where the route is on leaving it, again as the distance grows, and on rejoining it', async () => {
  const phone = await startRecordingPhone({route: buildRoute()});
  await runNorth(phone, 100);

  await runStraight(phone, 200, [100, 0], [100, 900]);
  await runStraight(phone, 200, [100, 200], [100, -900]);

  expect(listRouteCues(phone)).toEqual([
    'You have left the route. It is 70 metres behind you.',
    'You are still off the route. It is 170 metres behind you.',
    'You are back on the route.',
  ]);
});

it('says where the route is to a runner who starts away from it, and again as that grows', async () => {
  const phone = await startPhone();
  await phone.startRecording({route: buildRoute()});

  await runStraight(phone, 200, [100, 200], [100, 900]);

  expect(listRouteCues(phone)).toEqual([
    'The route is 220 metres behind you.',
    'The route is 330 metres behind you.',
  ]);
});

it('stays silent while the recording is paused', async () => {
  const phone = await startRecordingPhone({route: buildRoute()});
  await runNorth(phone, 100);
  await phone.services.recorder.pauseRecording();

  await runStraight(phone, 200, [100, 0], [100, 900]);

  expect(listRouteCues(phone)).toEqual([]);
});

it('does not repeat the alert after a restart', async () => {
  const phone = await startRecordingPhone({route: buildRoute()});
  await runNorth(phone, 100);
  await runStraight(phone, 100, [100, 0], [100, 900]);

  await phone.restartApp();
  await phone.services.recorder.resumeRecording();
  await runStraight(phone, 100, [100, 100], [100, -900]);

  expect(listRouteCues(phone)).toEqual([
    'You have left the route. It is 70 metres behind you.',
    'You are back on the route.',
  ]);
});

it('restores the return leg of an out-and-back after a restart', async () => {
  const polyline = encodePolyline(buildPath([0, 0], [400, 0], [0, 0]));
  const phone = await startRecordingPhone({route: buildRoute({polyline})});
  await runNorth(phone, 400);
  await runStraight(phone, 200, [400, 0], [0, 0]);

  await phone.restartApp();

  await waitFor(() => expect(getRemainingM(phone)).toBe(200));
});

it('has no guidance after the recording is discarded', async () => {
  const {services} = await startRecordingPhone({route: buildRoute()});

  await services.recorder.discardRecording();

  expect(services.routeGuide.store.getState()).toBeNull();
});

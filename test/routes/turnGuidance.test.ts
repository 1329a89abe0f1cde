import {waitFor} from '@testing-library/react-native';

import type {Athlete} from '../../src/domain/athlete';
import {decodePolyline, encodePolyline} from '../../src/domain/polyline';
import type {RouteTurns} from '../../src/domain/routes/turns';
import {buildTraceWayBack} from '../../src/domain/routes/wayBack';
import {buildStateMessage} from '../../src/services/watch/phoneMessages';
import {flushPromises} from '../support/flushPromises';
import {NetworkError} from '../support/InMemoryServer';
import {runNorth, startRecordingPhone} from '../support/recording';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildPath, buildRoute, type Offset} from './builders';

const CORNER: Offset[] = [
  [0, 0],
  [300, 0],
  [300, -400],
];
const CORNER_TURNS: RouteTurns = {
  forward: [{distanceM: 300, direction: 'left', streetName: 'Bulevardi'}],
  backward: [{distanceM: 400, direction: 'right', streetName: null}],
};

function runPath(phone: TestPhone, distanceM: number, ...offsets: Offset[]) {
  return phone.adapters.replay.simulateRun({distanceM, speedMps: 4, path: buildPath(...offsets)});
}

async function startRoute(offsets: Offset[], turns: RouteTurns, athlete?: Partial<Athlete>) {
  const phone = await startPhone({athlete});
  phone.server.setHandler('POST /routes/turns', () => turns);
  await phone.startRecording({
    route: buildRoute({polyline: encodePolyline(buildPath(...offsets))}),
  });
  await flushPromises();
  return phone;
}

function listGuidanceCues(phone: TestPhone) {
  return phone.adapters.speech.spokenTexts.filter(text => /turn|back|route/i.test(text));
}

describe('turns', () => {
  it.each([
    ['metric', 'In 50 metres, turn left onto Bulevardi.'],
    ['imperial', 'In 170 feet, turn left onto Bulevardi.'],
  ] as const)('speaks a turn once in %s units', async (units, expectedCue) => {
    const phone = await startRoute(CORNER, CORNER_TURNS, {units});

    await runPath(phone, 500, ...CORNER);

    expect(listGuidanceCues(phone)).toEqual([expectedCue]);
  });

  it('speaks the opposite turn on a route that is run from its end', async () => {
    const phone = await startRoute(CORNER, CORNER_TURNS);

    await runPath(phone, 500, ...[...CORNER].reverse());

    expect(listGuidanceCues(phone)).toEqual(['In 50 metres, turn right.']);
  });

  it('joins two turns that come close together', async () => {
    const offsets: Offset[] = [
      [0, 0],
      [300, 0],
      [300, -30],
      [700, -30],
    ];
    const forward: RouteTurns['forward'] = [
      {distanceM: 300, direction: 'left', streetName: null},
      {distanceM: 330, direction: 'right', streetName: 'Annankatu'},
    ];
    const phone = await startRoute(offsets, {forward, backward: []});

    await runPath(phone, 500, ...offsets);

    expect(listGuidanceCues(phone)).toEqual([
      'In 40 metres, turn left, then turn right onto Annankatu.',
    ]);
  });

  it('speaks the turn at the start of a loop that was joined partway', async () => {
    const loop: Offset[] = [
      [0, 0],
      [0, 300],
      [400, 300],
      [400, -300],
      [0, -300],
      [0, 0],
    ];
    const forward: RouteTurns['forward'] = [{distanceM: 300, direction: 'left', streetName: null}];
    const phone = await startRoute(loop, {forward, backward: []});

    await runPath(phone, 800, [200, -300], [0, -300], [0, 300]);

    expect(listGuidanceCues(phone)).toEqual(['In 50 metres, turn left.']);
  });

  it('keeps its turns through a restart without the server', async () => {
    const phone = await startRoute(CORNER, CORNER_TURNS);
    await runPath(phone, 100, ...CORNER);
    phone.server.failEndpoint('POST /routes/turns', new NetworkError());

    await phone.restartApp();
    await phone.services.recorder.resumeRecording();
    await runPath(phone, 400, [100, 0], ...CORNER.slice(1));

    expect(listGuidanceCues(phone)).toEqual(['In 50 metres, turn left onto Bulevardi.']);
  });

  it('sends the next turn to the watch', async () => {
    const phone = await startRoute(CORNER, CORNER_TURNS);

    await runPath(phone, 204, ...CORNER);

    const {recorder, routeGuide} = phone.services;
    const message = buildStateMessage(
      recorder.store.getState(),
      {},
      'metric',
      routeGuide.store.getState(),
    );
    expect(message).toMatchObject({recording: {guidance: '100 m · Left onto Bulevardi'}});
  });

  it('interrupts another cue, and repeats that cue afterwards', async () => {
    const {adapters, services} = await startPhone();
    const speakText = jest.spyOn(adapters.speech, 'speakText');
    speakText.mockReturnValueOnce(new Promise(() => {}));
    services.cueSpeaker.speakCue('Split.');
    services.cueSpeaker.speakCue('Goal.');
    await flushPromises();

    services.cueSpeaker.speakCue('Turn.', {isUrgent: true});
    await flushPromises();

    expect(speakText.mock.calls.map(([text]) => text)).toEqual([
      'Split.',
      'Turn.',
      'Split.',
      'Goal.',
    ]);
  });

  it('goes before a cue of the same fix', async () => {
    const {adapters, services} = await startPhone();

    services.cueSpeaker.speakCue('Split.');
    services.cueSpeaker.speakCue('Turn.', {isUrgent: true});
    await flushPromises();

    expect(adapters.speech.spokenTexts).toEqual(['Turn.', 'Split.']);
  });
});

describe('Take me back', () => {
  async function runCorner() {
    const phone = await startRecordingPhone();
    await runNorth(phone, 296);
    await runPath(phone, 396, ...CORNER.slice(1));
    return phone;
  }

  async function startTraceWayBack() {
    const phone = await runCorner();
    phone.server.failEndpoint('POST /routes/shortest-path', new NetworkError());
    await phone.services.routeGuide.startWayBack();
    return phone;
  }

  it('takes the shortest way from the server', async () => {
    const phone = await runCorner();
    phone.server.setHandler('POST /routes/shortest-path', () => ({
      polyline: encodePolyline(buildPath([300, -400], [0, 0])),
      turns: {forward: [], backward: []},
    }));

    await phone.services.routeGuide.startWayBack();
    await runPath(phone, 500, [300, -400], [0, 0]);

    expect(listGuidanceCues(phone)).toEqual([
      'The shortest way back is 500 metres.',
      'You are back at the start.',
    ]);
  });

  it('follows the trace, with its corners, when the server is unreachable', async () => {
    const phone = await startTraceWayBack();

    await runPath(phone, 696, ...[...CORNER].reverse());

    expect(listGuidanceCues(phone)).toEqual([
      expect.stringMatching(/^Turn around and go back the way you came, for 6[89]0 metres/),
      'In 50 metres, turn right.',
      'You are back at the start.',
    ]);
  });

  it('continues after a restart', async () => {
    const phone = await startTraceWayBack();
    await runPath(phone, 200, [300, -400], [300, 0]);

    await phone.restartApp();

    await waitFor(() =>
      expect(phone.services.routeGuide.store.getState().remainingM).toBeCloseTo(500, -2),
    );
  });

  it('leaves out a side trip of the trace', () => {
    const trace = buildPath([0, 0], [300, 0], [300, 200], [400, 200], [300, 5], [600, 0]);

    expect(decodePolyline(buildTraceWayBack(trace, 0).polyline)).toHaveLength(2);
  });
});

import {waitFor} from '@testing-library/react-native';

import {HttpError} from '../support/InMemoryServer';
import {LiveSocketServer} from '../support/LiveSocketServer';
import {getSnapshot, runNorth, startRecordingPhone} from '../support/recording';
import type {TestPhone} from '../support/testPhone';

let socketServer: LiveSocketServer;
let phone: TestPhone;

beforeEach(async () => {
  socketServer = new LiveSocketServer();
  phone = await startRecordingPhone();
  phone.adapters.apiTransport.baseURL = await socketServer.startServer();
  phone.server.setHandler('POST /live-sessions', ({body}) => {
    const id = `session-${phone.server.listRequests('POST /live-sessions').length}`;
    return {id, workoutId: body.workoutId, viewerUrl: `https://example.com/live#${id}`};
  });
});

afterEach(async () => {
  await phone.runtime.stopRuntime();
  await socketServer.stopServer();
});

function waitForState(expectedState: object) {
  return waitFor(() =>
    expect(phone.services.liveTracking.store.getState()).toMatchObject(expectedState),
  );
}

/** Waits until the server has positions at `expectedOffsetsS` after the first one. */
function waitForPositions(expectedOffsetsS: number[]) {
  const {positions} = socketServer;
  return waitFor(() =>
    expect(positions.map(({t}) => (t - positions[0].t) / 1000)).toEqual(expectedOffsetsS),
  );
}

async function startSharing() {
  await phone.services.liveTracking.startSharing();
  await waitForPositions([0]);
}

describe('positions', () => {
  beforeEach(startSharing);

  it('tells the server once that the run is finished', async () => {
    await phone.services.recorder.finishRecording();

    await waitFor(() =>
      expect(phone.server.listRequests('POST /live-sessions/session-1/finish')).toHaveLength(1),
    );
  });

  it('posts the first one at once', () => {
    expect(socketServer.positions).toEqual([
      {sessionId: 'session-1', lat: expect.closeTo(60), lng: 25, t: expect.any(Number)},
    ]);
  });

  it('posts one every 15 s', async () => {
    await runNorth(phone, 160);

    await waitForPositions([0, 15, 30]);
  });

  it('continues while paused', async () => {
    await phone.services.recorder.pauseRecording();

    await phone.adapters.clock.advanceTime(15_000);

    await waitForPositions([0, 15]);
  });

  it('does not repeat an old fix without a signal', async () => {
    const {clock, replay} = phone.adapters;
    replay.store.setState({hasSignal: false});
    await clock.advanceTime(30_000);

    replay.store.setState({hasSignal: true});
    await clock.advanceTime(15_000);

    await waitForPositions([0, 45]);
  });

  it('buffers only the latest one while offline', async () => {
    phone.adapters.networkStatus.setOnline(false);
    await runNorth(phone, 200);

    phone.adapters.networkStatus.setOnline(true);

    await waitForPositions([0, 45]);
  });
});

describe('connection', () => {
  it('reconnects with a refreshed access token', async () => {
    await startSharing();

    socketServer.dropConnections();

    await waitFor(() => expect(new Set(socketServer.accessTokens).size).toBe(2));
  });

  it('retries a refused connection', async () => {
    socketServer.isRefusingConnections = true;
    await phone.services.liveTracking.startSharing();
    await waitFor(() => expect(socketServer.accessTokens).toHaveLength(1));

    socketServer.isRefusingConnections = false;

    await waitFor(async () => {
      await phone.adapters.clock.advanceTime(15_000);
      expect(socketServer.positions).not.toHaveLength(0);
    });
  });

  it('closes when the recording is discarded', async () => {
    await startSharing();

    await phone.services.recorder.discardRecording();

    await waitForState({isSharing: false, isConnected: false});
  });
});

describe('session', () => {
  it('starts once the phone is online', async () => {
    phone.adapters.networkStatus.setOnline(false);
    await phone.services.liveTracking.startSharing();
    await runNorth(phone, 20);

    phone.adapters.networkStatus.setOnline(true);

    await waitForState({session: {id: 'session-1'}, isConnected: true});
  });

  it("is requested with the recording's start, at which the server judges Premium", async () => {
    await runNorth(phone, 20);

    await startSharing();

    expect(phone.server.listRequests('POST /live-sessions')).toMatchObject([
      {body: {recordingStartedAt: getSnapshot(phone).startAt}},
    ]);
  });

  it('keeps its link across a restart', async () => {
    await startSharing();

    await phone.restartApp();

    await waitForState({session: {id: 'session-1'}, isConnected: true});
  });

  it('is ended on the server after stopping offline', async () => {
    await startSharing();
    phone.adapters.networkStatus.setOnline(false);
    await phone.services.liveTracking.stopSharing();

    phone.adapters.networkStatus.setOnline(true);

    await waitFor(() =>
      expect(phone.server.listRequests('DELETE /live-sessions/session-1')).toHaveLength(1),
    );
  });

  it('is replaced when sharing starts again', async () => {
    await startSharing();
    await phone.services.liveTracking.stopSharing();

    await phone.services.liveTracking.startSharing();

    await waitForState({session: {id: 'session-2'}});
  });

  it('tells the runner when the server has ended it', async () => {
    await startSharing();

    socketServer.emitDenied();

    await waitForState({isSharing: false});
    expect(phone.adapters.speech.spokenTexts.at(-1)).toMatch('Live tracking has stopped.');
  });

  it('leaves the recording running when it is refused', async () => {
    phone.server.failEndpoint('POST /live-sessions', new HttpError(403, 'premium_required'));

    await phone.services.liveTracking.startSharing();

    await waitForState({isSharing: false});
    expect(getSnapshot(phone).status).toBe('recording');
  });
});

import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildStraightTrack} from '../support/builders';
import {HttpError} from '../support/InMemoryServer';
import {openAccount} from '../support/navigation';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';

const FINISHED_IMPORT = {
  id: 'import-1',
  fileName: 'history.zip',
  createdAt: '2026-05-06T06:00:00Z',
  finishedAt: '2026-05-06T06:01:00Z',
  entryCount: 3,
  processedCount: 3,
  failureReason: null,
  counts: {imported: 2, merged: 0, route: 0, skipped: 1},
};

describe('Import workouts', () => {
  function acceptUploads({server}: TestPhone) {
    server.setHandler('POST /imports', () => {
      server.setHandler('GET /imports', () => [FINISHED_IMPORT]);
    });
  }

  async function openImports(sizeBytes = 1000) {
    const phone = await startPhone();
    phone.adapters.files.selection = [{name: 'history.zip', sizeBytes}];
    acceptUploads(phone);
    await openAccount(phone, /Import workouts/);
    return phone;
  }

  it('shows what an upload added and skipped', async () => {
    await openImports();

    await pressControl('Choose files');

    expect(await screen.findByText('2 added · 1 skipped')).toBeVisible();
  });

  it('refuses a file over 1 GB without sending it', async () => {
    const {server} = await openImports(2 * 1024 ** 3);

    await pressControl('Choose files');

    expect(await screen.findByText(/It is over 1 GB/)).toBeVisible();
    expect(server.listRequests('POST /imports')).toEqual([]);
  });

  it('retries a failed upload without the picker', async () => {
    const phone = await openImports();
    phone.server.failEndpoint('POST /imports', new HttpError(503));
    await pressControl('Choose files');
    phone.adapters.files.selection = [];
    acceptUploads(phone);

    await pressControl('Retry');

    expect(await screen.findByText('2 added · 1 skipped')).toBeVisible();
  });

  it("says how to get the chosen app's export", async () => {
    await openImports();

    await pressControl('Polar');

    expect(await screen.findByText(/account.polar.com/)).toBeVisible();
  });

  it("shows a single bad file's cause in its row", async () => {
    const {server} = await openImports();
    const counts = {imported: 0, merged: 0, route: 0, skipped: 1};
    server.setHandler('POST /imports', () => {
      server.setHandler('GET /imports', () => [
        {...FINISHED_IMPORT, counts, skipReason: 'empty_file'},
      ]);
    });

    await pressControl('Choose files');

    expect(await screen.findByText('It is empty. Export it again.')).toBeVisible();
  });

  it('uploads a file that another app handed over', async () => {
    const phone = await startPhone();
    acceptUploads(phone);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('content://media/17#Long%20run.fit');
    await renderApp(phone);

    await pressControl('Import this file');

    await waitFor(() =>
      expect(phone.server.listRequests('POST /imports')).toMatchObject([
        {params: {fileName: 'Long run.fit'}},
      ]),
    );
  });

  it('lists a bad file apart from the workouts that were already there', async () => {
    const {server} = await openImports();
    const counts = {imported: 0, merged: 0, route: 0, skipped: 1200};
    server.setHandler('POST /imports', () => {
      server.setHandler('GET /imports', () => [{...FINISHED_IMPORT, counts, duplicateCount: 1199}]);
    });
    server.setHandler('GET /imports/:importId/items', ({params}) =>
      params.isDuplicate ? [] : [{id: '1', name: 'old.fit', skipReason: 'no_date'}],
    );
    await pressControl('Choose files');
    await pressControl(/1,199 already here · 1 skipped/);

    await pressControl('Skipped');

    expect(await screen.findByText('old.fit')).toBeVisible();
  });

  it('gives the reason for a skipped file', async () => {
    const {server} = await openImports();
    server.setHandler('GET /imports/:importId/items', ({params}) =>
      params.outcome === 'skipped' ? [{id: '1', name: 'old.fit', skipReason: 'no_date'}] : [],
    );
    await pressControl('Choose files');
    await pressControl(/history.zip/);

    await pressControl('Skipped');

    expect(await screen.findByText('It does not say on which date it happened.')).toBeVisible();
  });
});

describe('Export your data', () => {
  it('does not prepare an archive that would lack an unsynced workout', async () => {
    const phone = await startPhone();
    phone.server.setHandler('POST /me/export', () => ({status: 'failed'}));
    phone.server.failEndpoint('POST /workouts/sync', new HttpError(503));
    await phone.createWorkout();
    await openAccount(phone, /Export your data/);

    await pressControl('Prepare archive');

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(phone.server.listRequests('POST /me/export')).toEqual([]);
  });
});

describe('an imported run', () => {
  async function openRun(phone: TestPhone) {
    await phone.createWorkout(
      {title: 'Harbour loop', source: 'import', summaryPolyline: '_wemJ_yqwCsD?'},
      buildStraightTrack({distanceM: 100}),
    );
    await renderApp(phone);
    await pressControl(/Harbour loop/);
  }

  it("shows a form tip in the runner's units", async () => {
    const phone = await startPhone({athlete: {units: 'imperial'}});
    const metric = {metric: 'verticalOscillation', value: 101.6, usualValue: 88.9};
    phone.server.setHandler('GET /workouts/:workoutId/running-form', () => ({
      metrics: [metric],
      tips: [{...metric, isImprovement: false}],
    }));

    await openRun(phone);

    expect(
      await screen.findByText(/bounced 4.0 in a step, against your usual 3.5 in/),
    ).toBeVisible();
  });

  it("says that a first run's cadence faded", async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /workouts/:workoutId/running-form', () => ({
      metrics: [{metric: 'cadence', value: 168, usualValue: null}],
      tips: [],
      cadenceTrend: {direction: 'faded', firstThirdValue: 172, lastThirdValue: 164},
    }));

    await openRun(phone);

    expect(await screen.findByText(/faded from 172 spm in the first third to 164/)).toBeVisible();
  });

  it('stops asking about its guessed sport once that is confirmed', async () => {
    const phone = await startPhone();
    const origins = {activityTypeId: 'calculated'};
    await phone.createWorkout({title: 'Harbour loop', source: 'import', origins});
    await renderApp(phone);
    await pressControl(/Harbour loop/);

    await pressControl('Confirm run');

    await waitFor(() => expect(screen.queryByText(/sets no record/)).toBeNull());
    expect((await phone.listWorkouts())[0].origins.activityTypeId).toBe('entered');
  });

  it('is shared as a GPX file named after it', async () => {
    const phone = await startPhone();
    phone.server.setHandler('GET /workouts/:workoutId/gpx', () => '<gpx/>');
    await openRun(phone);

    await pressControl('More actions');
    await pressControl(/Export as GPX/);

    await waitFor(() =>
      expect(phone.adapters.files.sharedFiles).toMatchObject([
        {name: '2026-05-06-harbour-loop.gpx'},
      ]),
    );
  });
});

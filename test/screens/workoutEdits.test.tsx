import {act, screen} from '@testing-library/react-native';

import {ACTIVITY_TYPES} from '../../src/domain/activityCatalog';
import {buildStraightTrack, NOW_MS} from '../support/builders';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildTrackedFields} from '../support/workoutLog';

const YOGA_ID = ACTIVITY_TYPES.find(({name}) => name === 'Yoga').id;
const track = buildStraightTrack({distanceM: 2400});

async function openWorkout(fields, workoutTrack = null, athlete = {}) {
  const phone = await startPhone({athlete});
  const workoutId = await phone.createWorkout(fields, workoutTrack);
  await renderApp(phone);
  await pressControl(/Morning run/);
  return {phone, workoutId};
}

async function saveForm(phone: TestPhone, buttonName = 'Save changes') {
  await pressControl(buttonName);
  await screen.findByText('Details');
  return (await phone.listWorkouts())[0];
}

async function selectActivity(name: string) {
  await pressControl(/^Activity: /);
  await typeText('Search activities', name);
  await pressControl(new RegExp(`^${name}( ${name})?$`));
}

describe('Edit workout', () => {
  it('leaves alone what changed while the form was open', async () => {
    const {phone, workoutId} = await openWorkout({privacy: 'public'});
    await pressControl('Edit');
    await act(() => phone.services.workouts.updateWorkout(workoutId, {privacy: 'private'}));

    await typeText('Title', 'Hill reps');

    expect(await saveForm(phone)).toMatchObject({title: 'Hill reps', privacy: 'private'});
  });

  it('estimates the calories again for a new duration, after a change of weight', async () => {
    const yoga = {
      activityTypeId: YOGA_ID,
      distanceM: null,
      movingS: 1800,
      durationS: 1800,
      calories: 69,
    };
    const {phone} = await openWorkout(yoga, null, {weightKg: 100});
    await pressControl('Edit');

    await typeText('Minutes', '60');

    expect((await saveForm(phone)).calories).toBe(230);
  });

  it('keeps typed values through a change of activity and back', async () => {
    const {phone} = await openWorkout({calories: 412, origins: {calories: 'entered'}});
    await pressControl('Edit');
    await selectActivity('Yoga');
    await saveForm(phone);
    await pressControl('Edit');

    await selectActivity('Hike');

    expect(await saveForm(phone)).toMatchObject({calories: 412, distanceM: 5000});
  });

  it('keeps the local date when the start moves by 5 minutes in another time zone', async () => {
    // 01:00 in Helsinki is the previous afternoon on this phone.
    const {phone} = await openWorkout({startAt: '2026-05-05T22:00:00Z', utcOffsetMin: 180});
    await pressControl('Edit');
    await pressControl(/^Start time: .*01:00/);

    await act(async () =>
      screen.getByTestId('datePicker').props.onChange(new Date(2026, 4, 6, 1, 5)),
    );
    await pressControl('Done');

    expect(await saveForm(phone)).toMatchObject({
      startAt: '2026-05-05T22:05:00.000Z',
      localDate: '2026-05-06',
    });
  });

  it('shows no speed for a run that became yoga', async () => {
    const {phone} = await openWorkout(buildTrackedFields(track), track);
    await pressControl('Edit');

    await selectActivity('Yoga');
    await saveForm(phone);

    expect(screen.queryByText(/\b(speed|pace|splits)\b/i)).toBeNull();
  });
});

describe('Manual entry', () => {
  async function openManualEntry() {
    const phone = await startPhone();
    await renderApp(phone);
    await pressControl('Log a workout');
    await typeText('Minutes', '30');
    return phone;
  }

  it('starts one duration ago', async () => {
    const workout = await saveForm(await openManualEntry(), 'Save workout');

    expect(NOW_MS - Date.parse(workout.startAt)).toBe(1_800_000);
  });

  it('asks about an impossible pace', async () => {
    await openManualEntry();
    await typeText('Distance', '50');

    await pressControl('Save workout');

    expect(await screen.findByText(/That works out at 0:36 \/km/)).toBeVisible();
  });
});

describe('Trim', () => {
  it('asks before it leaves under a minute', async () => {
    const shortTrack = buildStraightTrack({distanceM: 240});
    await openWorkout(buildTrackedFields(shortTrack), shortTrack);
    await pressControl('More actions');
    await pressControl('Trim workout');
    await pressControl(/more.*end/i);

    await pressControl('Save trim');

    expect(await screen.findByText(/Only 0:55 of this workout would be left/)).toBeVisible();
  });

  it("takes off the part that the server's suggestion leaves out", async () => {
    const {phone, workoutId} = await openWorkout(buildTrackedFields(track), track);
    const suggestedTrim = {startOffsetS: 0, endOffsetS: 400};
    Object.assign(phone.server.workouts.get(workoutId), {
      suggestedTrim,
      revision: ++phone.server.revision,
    });
    await act(() => phone.services.workoutSync.syncWorkouts());

    await pressControl('Trim it off');

    expect((await saveForm(phone, 'Save trim')).distanceM).toBe(1600);
  });
});

describe('Workout detail', () => {
  it('says that the zones cover only a part', async () => {
    await openWorkout({hrHistogram: {150: 600}}, null, {premiumUntil: '2099-01-01T00:00:00Z'});

    expect(await screen.findByText(/recorded for 10:00 of 25:00/)).toBeVisible();
  });

  it('says that the track covers only a part', async () => {
    await openWorkout(
      {...buildTrackedFields(track), distanceM: 5000, movingS: 1250, durationS: 1250},
      track,
    );

    expect(await screen.findByText(/Splits and charts cover 2.40 km in 10:00/)).toBeVisible();
  });
});

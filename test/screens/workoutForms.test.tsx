import {act, screen} from '@testing-library/react-native';

import {ACTIVITY_TYPE_IDS, buildStraightTrack, NOW_MS} from '../support/builders';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildTrackedFields} from '../support/workoutLog';

async function saveForm(phone: TestPhone, buttonName: string) {
  await pressControl(buttonName);
  await screen.findByText('Details');
  return (await phone.listWorkouts())[0];
}

async function selectActivity(name: string) {
  await pressControl(/^Activity: /);
  await typeText('Search activities', name);
  await pressControl(name);
}

describe('Manual entry', () => {
  async function openManualEntry(athlete = {}) {
    const phone = await startPhone({athlete});
    await renderApp(phone);
    await pressControl('Log a workout');
    await typeText('Minutes', '30');
    return phone;
  }

  it.each([
    ['Minutes', '0', 'Enter a time of at least 1 minute.'],
    ['Hours', '48', 'Enter a time of at most 48 hours.'],
    ['Seconds', 'ten', 'Enter a number, using digits only.'],
    ['Distance', '1001', 'Enter a number from 0 to 1000.'],
    ['Distance', '1,000', 'That comma could mean two things. Type 1000 or 1.'],
  ])('refuses %s of %s', async (label, text, expectedMessage) => {
    await openManualEntry();
    await typeText(label, text);

    await pressControl('Save workout');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('refuses a start in the future', async () => {
    await openManualEntry();
    await pressControl(/^Start time/);
    await act(async () => screen.getByTestId('datePicker').props.onChange(new Date(NOW_MS + 1000)));
    await pressControl('Done');

    await pressControl('Save workout');

    expect(await screen.findByText(/not in the future/)).toBeVisible();
  });

  it('stores miles with a decimal comma as metres', async () => {
    const phone = await openManualEntry({units: 'imperial'});

    await typeText('Distance', '2,5');

    expect((await saveForm(phone, 'Save workout')).distanceM).toBeCloseTo(4023.36);
  });

  it('takes the title and the calories from the chosen activity', async () => {
    const phone = await openManualEntry();

    await selectActivity('Hike');

    expect(await saveForm(phone, 'Save workout')).toMatchObject({
      title: 'Morning hike',
      calories: 180,
    });
  });

  it('keeps typed calories', async () => {
    const phone = await openManualEntry();

    await typeText('Calories', '321');

    expect((await saveForm(phone, 'Save workout')).calories).toBe(321);
  });
});

describe('Edit workout', () => {
  async function openEditor(fields, track = null) {
    const phone = await startPhone();
    await phone.createWorkout(fields, track);
    await renderApp(phone);
    await pressControl(/Morning run/);
    await pressControl('Edit');
    return phone;
  }

  it('keeps the exact metrics when only the title changes', async () => {
    const metrics = {durationS: 55, movingS: 45, distanceM: 123.4, calories: 77};
    const phone = await openEditor(metrics);

    await typeText('Title', 'Strides');

    expect(await saveForm(phone, 'Save changes')).toMatchObject({...metrics, title: 'Strides'});
  });

  it('changes the distance of an indoor workout', async () => {
    const phone = await openEditor({activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});

    await typeText('Distance', '6.2');

    expect((await saveForm(phone, 'Save changes')).distanceM).toBe(6200);
  });

  it('updates the calories of a GPS workout with its activity type', async () => {
    const track = buildStraightTrack({distanceM: 2400});
    const phone = await openEditor(buildTrackedFields(track), track);

    await selectActivity('Hike');

    expect((await saveForm(phone, 'Save changes')).calories).toBe(60);
  });
});

describe('Activity picker', () => {
  it('pins a recent type above the categories', async () => {
    const phone = await startPhone();
    await phone.createWorkout({activityTypeId: 18});
    await renderApp(phone);
    await pressControl('Log a workout');

    await pressControl(/^Activity: /);

    await screen.findByText('Recent');
    expect(screen.getAllByText(/Alpine skiing|Trail run/)[0]).toHaveTextContent('Alpine skiing');
  });
});

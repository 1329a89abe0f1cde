import {act, screen} from '@testing-library/react-native';

import {addBlock, buildTemplateSession, moveStep} from '../../src/domain/steps/blocks';
import {CLASSIC_WORKOUTS, NEW_WORKOUT_BLOCKS} from '../../src/domain/steps/classics';
import {expandBlocks} from '../../src/domain/steps/step';
import {
  buildStepFormValues,
  buildStepSchema,
  maskPaceInput,
  parseStepForm,
} from '../../src/screens/WorkoutBuilder/stepForm';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {TARGET} from './sessionSupport';

const STEP = {kind: 'fast', distanceM: 1609, speedRange: TARGET} as const;
const listKinds = blocks => expandBlocks(blocks).map(step => step.kind);

it('leaves out the recovery before the cool-down, and no other', () => {
  const kinds = listKinds(CLASSIC_WORKOUTS.pyramid);

  expect(kinds.filter(kind => kind === 'recovery')).toHaveLength(4);
  expect(kinds.slice(-2)).toEqual(['fast', 'cool_down']);
});

it('adds a block before the cool-down', () => {
  const blocks = addBlock(NEW_WORKOUT_BLOCKS, {repeatCount: 1, steps: [STEP]});

  expect(blocks.map(block => block.steps[0].distanceM)).toEqual([undefined, 400, 1609, undefined]);
});

it('moves a whole repeat with its first step', () => {
  const blocks = moveStep(NEW_WORKOUT_BLOCKS, {blockIndex: 1, stepIndex: 0}, -1);

  expect(blocks.map(block => block.repeatCount)).toEqual([4, 1, 1]);
});

it('runs a heart-rate step by effort without Premium', () => {
  const blocks = [{repeatCount: 1, steps: [{kind: 'fast', durationS: 600, hrZone: 4}]}];

  expect(buildTemplateSession({name: 'Tempo', blocks}, false).steps[0].hrZone).toBeNull();
});

describe('the step form', () => {
  const values = buildStepFormValues(STEP, 'metric');

  it.each(['415', '4:15', '4.15', "4'15"])('reads the pace %s as 4:15', text => {
    expect(maskPaceInput(text)).toBe('4:15');
  });

  it('accepts the two paces in either order', () => {
    const reversed = {...values, fastestPace: '4:25', slowestPace: '4:15'};

    expect(parseStepForm(reversed, STEP, 'metric').speedRange).toEqual(TARGET);
  });

  it('widens a single pace', () => {
    const single = {...values, fastestPace: '4:20', slowestPace: ''};

    expect(parseStepForm(single, STEP, 'metric').speedRange).toEqual(TARGET);
  });

  it('keeps a metric distance that an imperial user leaves unchanged', () => {
    const step = {kind: 'fast', distanceM: 400};

    const editedStep = parseStepForm(buildStepFormValues(step, 'imperial'), step, 'imperial');

    expect(editedStep.distanceM).toBe(400);
  });

  it('shows miles to an imperial user', () => {
    expect(buildStepFormValues(STEP, 'imperial')).toMatchObject({
      distance: '1',
      fastestPace: '6:50',
    });
  });

  it.each([{fastestPace: '4:75'}, {distance: '1.5'}, {end: 'time'}])('refuses %j', changes => {
    const changed = {...values, ...changes};

    expect(buildStepSchema(changed, 'metric').isValidSync(changed)).toBe(false);
  });
});

it('deletes a saved workout after a confirmation', async () => {
  const phone = await startPhone();
  await renderApp(phone);
  for (const name of ['Start', /^Workout/, 'New workout', 'Save', 'Edit 4 × 400 m']) {
    await pressControl(name);
  }

  await pressControl('More actions');
  await pressControl('Delete workout');
  await pressControl('Delete');
  await act(() => phone.services.queryClient.refetchQueries({queryKey: ['workoutTemplates']}));

  expect(await screen.findByText('Build your own session')).toBeVisible();
});

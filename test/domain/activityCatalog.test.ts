import {getActivityType} from '../../src/domain/activityCatalog';

it('treats an activity type from a newer catalog as a generic workout', () => {
  expect(getActivityType(99_999).name).toBe('Workout');
});

import {useTranslation} from 'react-i18next';

import {CLASSIC_WORKOUTS, IMPERIAL_CLASSIC_WORKOUTS} from '../domain/steps/classics';
import type {WorkoutTemplate} from '../domain/steps/step';
import {useWorkoutTemplatesQuery} from '../queries/workoutTemplates';
import {useAthlete} from './useAthlete';

export type ListedTemplate = Pick<WorkoutTemplate, 'id' | 'name' | 'blocks'>;

const CLASSIC_IDS = Object.keys(CLASSIC_WORKOUTS) as (keyof typeof CLASSIC_WORKOUTS)[];

export function useWorkoutTemplates(): {saved: ListedTemplate[]; classics: ListedTemplate[]} {
  const {t} = useTranslation();
  const classics = useAthlete().units === 'metric' ? CLASSIC_WORKOUTS : IMPERIAL_CLASSIC_WORKOUTS;
  return {
    saved: useWorkoutTemplatesQuery().data ?? [],
    classics: CLASSIC_IDS.map(id => ({
      id,
      name: t(`templates.classicNames.${id}`),
      blocks: classics[id],
    })),
  };
}

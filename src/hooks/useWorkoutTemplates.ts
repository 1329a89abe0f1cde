import {useTranslation} from 'react-i18next';

import {CLASSIC_WORKOUTS} from '../domain/steps/classics';
import type {WorkoutTemplate} from '../domain/steps/step';
import {useWorkoutTemplatesQuery} from '../queries/workoutTemplates';

export type ListedTemplate = Pick<WorkoutTemplate, 'id' | 'name' | 'blocks'>;

const CLASSIC_IDS = Object.keys(CLASSIC_WORKOUTS) as (keyof typeof CLASSIC_WORKOUTS)[];

export function useWorkoutTemplates(): {saved: ListedTemplate[]; classics: ListedTemplate[]} {
  const {t} = useTranslation();
  return {
    saved: useWorkoutTemplatesQuery().data ?? [],
    classics: CLASSIC_IDS.map(id => ({
      id,
      name: t(`templates.classicNames.${id}`),
      blocks: CLASSIC_WORKOUTS[id],
    })),
  };
}

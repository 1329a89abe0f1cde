import {FormScreen} from '../../components/form/FormScreen';
import type {WorkoutMapLine} from '../../components/workout/MapSharingFields';
import {WorkoutDetailsFields} from '../../components/workout/WorkoutDetailsFields';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {ActivityCard, type ActivityCardProps} from './ActivityCard';

interface WorkoutFormLayoutProps extends ActivityCardProps {
  title: string;
  submitLabel: string;
  map?: WorkoutMapLine;
}

export function WorkoutFormLayout({title, submitLabel, map, ...cardProps}: WorkoutFormLayoutProps) {
  const {form} = cardProps;

  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      <ActivityCard {...cardProps} />
      <WorkoutDetailsFields form={form} activityTypeId={form.values.activityTypeId} map={map} />
    </FormScreen>
  );
}

import {FormScreen} from '../../components/form/FormScreen';
import {WorkoutDetailsFields} from '../../components/workout/WorkoutDetailsFields';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {ActivityCard, type ActivityCardProps} from './ActivityCard';

interface WorkoutFormLayoutProps extends ActivityCardProps {
  title: string;
  submitLabel: string;
}

export function WorkoutFormLayout({title, submitLabel, ...cardProps}: WorkoutFormLayoutProps) {
  const {form, hasMetricFields} = cardProps;

  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      <ActivityCard {...cardProps} />
      <WorkoutDetailsFields
        form={form}
        activityTypeId={form.values.activityTypeId}
        hasMap={!hasMetricFields}
      />
    </FormScreen>
  );
}

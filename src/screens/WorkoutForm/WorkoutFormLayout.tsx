import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {FormError} from '../../components/form/FormError';
import {Screen} from '../../components/Screen';
import {WorkoutDetailsFields} from '../../components/workout/WorkoutDetailsFields';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {ActivityCard, type ActivityCardProps} from './ActivityCard';

interface WorkoutFormLayoutProps extends ActivityCardProps {
  title: string;
  submitLabel: string;
}

export function WorkoutFormLayout({title, submitLabel, ...cardProps}: WorkoutFormLayoutProps) {
  const {t} = useTranslation();
  const {form, hasMetricFields} = cardProps;
  // The field with the error may be scrolled out of view.
  const hasFieldError = form.submitCount > 0 && !form.isValid;
  useDiscardGuard(form.dirty && !form.isSubmitting);
  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError message={hasFieldError ? t('workoutForm.checkFields') : form.formError} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }>
      <ActivityCard {...cardProps} />
      <WorkoutDetailsFields
        form={form}
        activityTypeId={form.values.activityTypeId}
        hasMap={!hasMetricFields}
      />
    </Screen>
  );
}

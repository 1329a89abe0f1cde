import {useNavigation} from '@react-navigation/native';
import type {FormikValues} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {showSuccessMessage} from '../../core/toast';
import type {Plan} from '../../domain/plans/plan';
import {type Form, useForm} from '../../hooks/useForm';
import {usePlanMutation} from '../../queries/plans';
import type {ApiClient} from '../../services/api/apiClient';

export type PlanChangeKind = 'break' | 'repeat' | 'tuneUp' | 'custom' | 'targetDate';

interface ChangeFormScreenProps<Values> {
  kind: PlanChangeKind;
  initialValues: Values;
  sendChange(api: ApiClient, values: Values): Promise<Plan>;
  children(form: Form<Values>): ReactNode;
}

/** Says what the change does, sends it and goes back. The server judges the values. */
export function ChangeFormScreen<Values extends FormikValues>({
  kind,
  initialValues,
  sendChange,
  children,
}: ChangeFormScreenProps<Values>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mutation = usePlanMutation(sendChange);
  const form = useForm({
    initialValues,
    validationSchema: object(),
    onSubmit: async values => {
      await mutation.mutateAsync(values);
      navigation.goBack();
      showSuccessMessage(t(`planChanges.${kind}.saved`));
    },
  });
  return (
    <FormScreen
      title={t(`planChanges.${kind}.title`)}
      form={form}
      submitLabel={t('planChanges.submit')}>
      <Card>
        <AppText color="textMuted">{t(`planChanges.${kind}.message`)}</AppText>
        {children(form)}
      </Card>
    </FormScreen>
  );
}

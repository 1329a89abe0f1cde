import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {TrainingDaysFields} from '../../components/plans/TrainingDaysFields';
import {useServices} from '../../core/contexts';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import type {RootScreenProps} from '../../navigation/types';
import {previewPlan} from '../../services/api/plans.api';
import {CatalogGoalCard, PersonalizedGoalCard} from './goalCards';
import {buildInitialValues, buildPlanRequest, buildPlanSetupSchema} from './planSetupForm';

export function PlanSetupScreen({route, navigation}: RootScreenProps<'PlanSetup'>) {
  const {t} = useTranslation();
  const {api} = useServices();
  const {units} = useAthlete();
  const catalogPlan = route.params?.catalogPlan;
  const form = useForm({
    initialValues: buildInitialValues(useToday(), catalogPlan),
    validationSchema: buildPlanSetupSchema(units, catalogPlan),
    onSubmit: async values => {
      const request = buildPlanRequest(values, units, catalogPlan);
      navigation.navigate('PlanPreview', {request, preview: await previewPlan(api, request)});
    },
  });
  // Starting the plan from the preview removes this screen too, without a question.
  useDiscardGuard(useIsFocused() && form.dirty);

  return (
    <FormScreen
      title={catalogPlan ? t(`planCatalog.plans.${catalogPlan.id}.title`) : t('planSetup.title')}
      form={form}
      submitLabel={t('planSetup.preview')}>
      {catalogPlan ? (
        <CatalogGoalCard form={form} catalogPlan={catalogPlan} />
      ) : (
        <PersonalizedGoalCard form={form} />
      )}
      <Card title={t('planSetup.week')}>
        <TrainingDaysFields
          value={form.values}
          error={form.getFieldError('weekdays')}
          onChange={days => form.setValues({...form.values, ...days})}
        />
      </Card>
    </FormScreen>
  );
}

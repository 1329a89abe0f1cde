import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {List, SwitchRow} from '../../components/ListRow';
import {TrainingDaysFields} from '../../components/plans/TrainingDaysFields';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {useServices} from '../../core/contexts';
import type {CatalogPlan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import {useWeeklyDistance} from '../../hooks/useWeeklyDistance';
import type {RootScreenProps} from '../../navigation/types';
import {previewPlan} from '../../services/api/plans.api';
import {CatalogGoalCard, PersonalizedGoalCard} from './goalCards';
import {buildInitialValues, buildPlanRequest, buildPlanSetupSchema} from './planSetupForm';
import {RaceTimesCard} from './RaceTimesCard';

interface PlanSetupFormProps extends Pick<RootScreenProps<'PlanSetup'>, 'navigation'> {
  title: string;
  catalogPlan: CatalogPlan | undefined;
  weeklyDistanceM: number;
}

function PlanSetupForm({navigation, title, catalogPlan, weeklyDistanceM}: PlanSetupFormProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const {units} = useAthlete();
  const form = useForm({
    initialValues: buildInitialValues(useToday(), units, weeklyDistanceM, catalogPlan),
    validationSchema: buildPlanSetupSchema(units, catalogPlan),
    onSubmit: async values => {
      const request = buildPlanRequest(values, units, catalogPlan);
      navigation.navigate('PlanPreview', {request, preview: await previewPlan(api, request)});
    },
  });
  // Starting the plan from the preview removes this screen too, without a question.
  useDiscardGuard(useIsFocused() && form.dirty);

  return (
    <FormScreen title={title} form={form} submitLabel={t('planSetup.preview')}>
      {catalogPlan ? (
        <CatalogGoalCard form={form} catalogPlan={catalogPlan} weeklyDistanceM={weeklyDistanceM} />
      ) : (
        <PersonalizedGoalCard form={form} weeklyDistanceM={weeklyDistanceM} />
      )}
      <Card title={t('planSetup.week')}>
        <TrainingDaysFields
          value={form.values}
          error={form.getFieldError('weekdays')}
          onChange={days => form.setValues({...form.values, ...days})}
        />
        <List>
          <SwitchRow
            title={t('planSetup.startToday')}
            subtitle={t('planSetup.startTodayHint')}
            isOn={form.values.isStartingToday}
            onChange={isOn => form.setFieldValue('isStartingToday', isOn)}
          />
        </List>
      </Card>
      {form.values.goalType === 'distance' && catalogPlan?.weeklyDistanceM !== 0 && (
        <RaceTimesCard form={form} />
      )}
    </FormScreen>
  );
}

export function PlanSetupScreen({route, navigation}: RootScreenProps<'PlanSetup'>) {
  const {t} = useTranslation();
  const weeklyDistanceM = useWeeklyDistance();
  const catalogPlan = route.params?.catalogPlan;
  const title = catalogPlan ? t(`planCatalog.plans.${catalogPlan.id}.title`) : t('planSetup.title');
  return weeklyDistanceM === undefined ? (
    <Screen title={title}>
      <CardSkeleton />
    </Screen>
  ) : (
    <PlanSetupForm {...{navigation, title, catalogPlan, weeklyDistanceM}} />
  );
}

import {sumBy} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DateField} from '../../components/form/DateField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {SegmentedControl} from '../../components/SegmentedControl';
import {isRun} from '../../domain/activityCatalog';
import {addDays, getLocalDate} from '../../domain/dates';
import type {CatalogPlan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import type {Form} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {formatDistance, formatWeight} from '../../utils/format';
import {NAMED_RACES} from '../../utils/planText';
import {CUSTOM_DISTANCE, type PlanSetupValues} from './planSetupForm';

const RECENT_WEEK_COUNT = 4;

interface FormProps {
  form: Form<PlanSetupValues>;
}

function TargetWeightField({form}: FormProps) {
  const {t} = useTranslation();
  const {units, weightKg} = useAthlete();
  return (
    <TextField
      {...form.bindTextField('targetValue')}
      label={t('planSetup.targetWeight')}
      hint={t('planSetup.currentWeight', {weight: formatWeight(weightKg, units).text})}
      unit={t(`units.weight.${units}`)}
      inputMode="decimal"
    />
  );
}

function RaceDistanceFields({form}: FormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const races = NAMED_RACES.map(({name, distanceM}) => ({
    value: distanceM,
    label: t(`planSetup.races.${name}`),
  }));
  return (
    <>
      <SegmentedField
        label={t('metrics.distance')}
        options={[...races, {value: CUSTOM_DISTANCE, label: t('planSetup.races.custom')}]}
        value={form.values.raceDistanceM}
        onChange={distanceM => form.setFieldValue('raceDistanceM', distanceM)}
      />
      {form.values.raceDistanceM === CUSTOM_DISTANCE && (
        <TextField
          {...form.bindTextField('targetValue')}
          label={t('planSetup.raceDistance')}
          unit={t(`units.distance.${units}`)}
          inputMode="decimal"
        />
      )}
    </>
  );
}

function WeeklyDistanceField({form}: FormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const workouts = useWorkoutsBetweenQuery(addDays(today, 1 - 7 * RECENT_WEEK_COUNT), today).data;
  const runs = workouts?.filter(workout => isRun(workout.activityTypeId));
  const averageM = sumBy(runs, run => run.distanceM ?? 0) / RECENT_WEEK_COUNT;
  return (
    <TextField
      {...form.bindTextField('weeklyDistance')}
      label={t('planSetup.weeklyDistance')}
      hint={
        averageM > 0
          ? t('planSetup.recentAverage', {distance: formatDistance(averageM, units, 0).text})
          : t('planSetup.beginnerHint')
      }
      unit={t(`units.distance.${units}`)}
      inputMode="decimal"
    />
  );
}

export function PersonalizedGoalCard({form}: FormProps) {
  const {t} = useTranslation();
  const {goalType, targetDate} = form.values;
  const weekCount = Math.max(moment(targetDate).diff(useToday(), 'weeks'), 0);
  return (
    <Card title={t('planSetup.goal')}>
      <SegmentedControl
        label={t('planSetup.goal')}
        options={[
          {value: 'distance', label: t('planSetup.goalTypes.distance')},
          {value: 'weight', label: t('planSetup.goalTypes.weight')},
        ]}
        value={goalType}
        onChange={value => form.setValues({...form.values, goalType: value, targetValue: ''})}
      />
      {goalType === 'weight' ? (
        <TargetWeightField form={form} />
      ) : (
        <RaceDistanceFields form={form} />
      )}
      <DateField
        mode="date"
        label={t(`planSetup.targetDate.${goalType}`)}
        hint={t('planSetup.weeksAway', {count: weekCount})}
        error={form.getFieldError('targetDate')}
        value={moment(targetDate).toDate()}
        onChange={date => form.setFieldValue('targetDate', getLocalDate(date.getTime()))}
      />
      <WeeklyDistanceField form={form} />
    </Card>
  );
}

export function CatalogGoalCard({form, catalogPlan}: FormProps & {catalogPlan: CatalogPlan}) {
  const {t} = useTranslation();
  const {id, goalType, weeklyDistanceM, weekVolumesM} = catalogPlan;
  const distance = formatDistance(weeklyDistanceM, useAthlete().units, 0).text;
  return (
    <Card title={t('planCatalog.weekCount', {weekCount: weekVolumesM.length})}>
      <AppText color="textMuted">{t(`planCatalog.plans.${id}.description`)}</AppText>
      {goalType === 'weight' && <TargetWeightField form={form} />}
      <VolumeChart volumesM={weekVolumesM} />
      <Notice
        icon="shoe-sneaker"
        message={
          weeklyDistanceM > 0
            ? t('planCatalog.prerequisite', {distance})
            : t('planCatalog.noPrerequisite')
        }
      />
    </Card>
  );
}

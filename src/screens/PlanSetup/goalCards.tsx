import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DayField} from '../../components/form/DayField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {CatalogPlan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import type {Form} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import {usePlanCatalogQuery} from '../../queries/plans';
import {formatDistance, formatWeight} from '../../utils/format';
import {NAMED_RACES} from '../../utils/planText';
import {CUSTOM_DISTANCE, findProposedDays, type PlanSetupValues} from './planSetupForm';

/** A fixed plan that starts further than this from the user's weekly distance gets a warning. */
const MAX_MISMATCH_FACTOR = 1.4;

interface FormProps {
  form: Form<PlanSetupValues>;
}

interface GoalCardProps extends FormProps {
  /** From the user's history. */
  weeklyDistanceM: number;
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
  const catalog = usePlanCatalogQuery().data ?? [];
  const findDays = (distanceM: number) =>
    distanceM ? findProposedDays(catalog, distanceM) : undefined;
  const proposedDays = findDays(form.values.raceDistanceM);

  /** A race that needs more days than are chosen selects its proposed ones. */
  function chooseRace(raceDistanceM: number): void {
    const days = findDays(raceDistanceM);
    const isMoreDays = days && days.weekdays.length > form.values.weekdays.length;
    form.setValues({...form.values, ...(isMoreDays && days), raceDistanceM});
  }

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
        hint={proposedDays && t('planSetup.proposedDays', {dayCount: proposedDays.weekdays.length})}
        onChange={chooseRace}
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

function WeeklyDistanceField({form, weeklyDistanceM}: GoalCardProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <TextField
      {...form.bindTextField('weeklyDistance')}
      label={t('planSetup.weeklyDistance')}
      hint={
        weeklyDistanceM > 0
          ? t('planSetup.recentAverage', {distance: formatDistance(weeklyDistanceM, units, 0).text})
          : t('planSetup.beginnerHint')
      }
      unit={t(`units.distance.${units}`)}
      inputMode="decimal"
    />
  );
}

export function PersonalizedGoalCard({form, weeklyDistanceM}: GoalCardProps) {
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
      <DayField
        form={form}
        name="targetDate"
        label={t(`planSetup.targetDate.${goalType}`)}
        hint={t('planSetup.weeksAway', {count: weekCount})}
      />
      <WeeklyDistanceField form={form} weeklyDistanceM={weeklyDistanceM} />
    </Card>
  );
}

function PrerequisiteNotice({planM, currentM}: {planM: number; currentM: number}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const values = {
    distance: formatDistance(planM, units, 0).text,
    current: formatDistance(currentM, units, 0).text,
  };
  const ratio = currentM / planM;
  if (
    planM > 0 &&
    currentM > 0 &&
    (ratio > MAX_MISMATCH_FACTOR || ratio < 1 / MAX_MISMATCH_FACTOR)
  ) {
    const message = t(ratio > 1 ? 'planCatalog.belowRunner' : 'planCatalog.aboveRunner', values);
    return <Notice icon="alert-outline" tone="warning" message={message} />;
  }
  const message = t(planM > 0 ? 'planCatalog.prerequisite' : 'planCatalog.noPrerequisite', values);
  return <Notice icon="shoe-sneaker" message={message} />;
}

export function CatalogGoalCard({
  form,
  catalogPlan,
  weeklyDistanceM,
}: GoalCardProps & {catalogPlan: CatalogPlan}) {
  const {t} = useTranslation();
  const {id, goalType, weekVolumesM, weekDurationsS} = catalogPlan;
  const totals = weekVolumesM.map((volumeM, index) => ({
    volumeM,
    durationS: weekDurationsS[index]!,
  }));
  return (
    <Card title={t('planCatalog.weekCount', {weekCount: weekVolumesM.length})}>
      <AppText color="textMuted">{t(`planCatalog.plans.${id}.description`)}</AppText>
      {goalType === 'weight' && <TargetWeightField form={form} />}
      <VolumeChart totals={totals} />
      <PrerequisiteNotice planM={catalogPlan.weeklyDistanceM} currentM={weeklyDistanceM} />
    </Card>
  );
}

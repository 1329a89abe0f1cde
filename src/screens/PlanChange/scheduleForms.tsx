import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {DayField} from '../../components/form/DayField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {List, RadioRow} from '../../components/ListRow';
import {addDays, listWeekDates} from '../../domain/dates';
import type {Plan} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {putTuneUp, repeatWeek, updateTargetDate} from '../../services/api/planChanges.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {NAMED_RACES} from '../../utils/planText';
import {ChangeFormScreen} from './ChangeFormScreen';

export function RepeatForm({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const choices = [
    {isEndPostponed: true, isOffered: plan.canRepeatWeekByPostponing, name: 'postpone'},
    {isEndPostponed: false, isOffered: plan.canRepeatWeek, name: 'keep'},
  ] as const;
  return (
    <ChangeFormScreen
      kind="repeat"
      // A fixed plan's date is rarely that of a real event.
      initialValues={{
        isEndPostponed: plan.canRepeatWeekByPostponing && (!plan.canRepeatWeek || !!plan.catalogId),
      }}
      sendChange={(api, values) => repeatWeek(api, {planId: plan.id, ...values})}>
      {form => (
        <List>
          {choices
            .filter(({isOffered}) => isOffered)
            .map(({isEndPostponed, name}) => (
              <RadioRow
                key={name}
                title={t(`planChanges.repeat.${name}`)}
                subtitle={t(`planChanges.repeat.${name}Hint`, {
                  date: moment(plan.targetDate)
                    .add(isEndPostponed ? 1 : 0, 'weeks')
                    .format(DATE_FORMATS.fullDate),
                })}
                isSelected={form.values.isEndPostponed === isEndPostponed}
                onPress={() => form.setFieldValue('isEndPostponed', isEndPostponed)}
              />
            ))}
        </List>
      )}
    </ChangeFormScreen>
  );
}

export function TuneUpForm({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const today = useToday();
  const races = NAMED_RACES.filter(({name}) => name !== 'marathon');
  return (
    <ChangeFormScreen<{date: string; distanceM: number}>
      kind="tuneUp"
      initialValues={{date: listWeekDates(addDays(today, 7))[6]!, distanceM: races[0]!.distanceM}}
      sendChange={(api, values) => putTuneUp(api, {planId: plan.id, ...values})}>
      {form => (
        <>
          <SegmentedField
            label={t('metrics.distance')}
            options={races.map(race => ({
              value: race.distanceM,
              label: t(`planSetup.races.${race.name}`),
            }))}
            value={form.values.distanceM}
            onChange={distanceM => form.setFieldValue('distanceM', distanceM)}
          />
          <DayField
            form={form}
            name="date"
            label={t('planChanges.date')}
            firstDate={today}
            lastDate={plan.targetDate}
          />
        </>
      )}
    </ChangeFormScreen>
  );
}

export function TargetDateForm({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <ChangeFormScreen
      kind="targetDate"
      initialValues={{targetDate: plan.targetDate}}
      sendChange={(api, values) => updateTargetDate(api, {planId: plan.id, ...values})}>
      {form => (
        <DayField
          form={form}
          name="targetDate"
          label={t('planSetup.targetDate.distance')}
          hint={t('planSetup.weeksAway', {
            count: Math.max(moment(form.values.targetDate).diff(today, 'weeks'), 0),
          })}
          firstDate={today}
        />
      )}
    </ChangeFormScreen>
  );
}

import {max, min} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, type SheetProps} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {DateField} from '../../components/form/DateField';
import {DropdownField} from '../../components/form/DropdownField';
import {List, SwitchRow} from '../../components/ListRow';
import {addDays, getLocalDate} from '../../domain/dates';
import type {DateRange} from '../../domain/history';
import {useToday} from '../../hooks/useToday';
import {useLoggedActivityTypeIds} from '../../queries/workouts';
import {type FilterProps, type HistoryFilter, listActivityOptions} from './historyFilter';

const ALL_ACTIVITIES = 'all';
const DEFAULT_RANGE_DAY_COUNT = 30;

/** Moving one date past the other moves both, so the range is never empty. */
function DateRangeFields({range, onChange}: {range: DateRange; onChange(range: DateRange): void}) {
  const {t} = useTranslation();
  const maximumDate = moment(useToday()).endOf('day').toDate();

  function changeDate(name: keyof DateRange, date: string): void {
    onChange({
      firstDate: min([range.firstDate, date])!,
      lastDate: max([range.lastDate, date])!,
      [name]: date,
    });
  }

  return (['firstDate', 'lastDate'] as const).map(name => (
    <DateField
      key={name}
      label={t(`history.${name}`)}
      mode="date"
      value={moment(range[name]).toDate()}
      maximumDate={maximumDate}
      onChange={date => changeDate(name, getLocalDate(date.getTime()))}
    />
  ));
}

function FilterForm({filter, onChange}: FilterProps) {
  const {t} = useTranslation();
  const today = useToday();
  const activityOptions = listActivityOptions(useLoggedActivityTypeIds());
  const [activity, setActivity] = useState(filter.activity);
  const [dateRange, setDateRange] = useState(filter.dateRange);
  const defaultRange = {firstDate: addDays(today, 1 - DEFAULT_RANGE_DAY_COUNT), lastDate: today};
  return (
    <>
      <DropdownField
        label={t('workoutForm.activity')}
        options={[{value: ALL_ACTIVITIES, label: t('history.allActivities')}, ...activityOptions]}
        value={activity?.value ?? ALL_ACTIVITIES}
        onChange={value => setActivity(activityOptions.find(option => option.value === value))}
      />
      <List>
        <SwitchRow
          icon="calendar-range"
          title={t('history.limitDates')}
          isOn={dateRange !== undefined}
          onChange={isOn => setDateRange(isOn ? defaultRange : undefined)}
        />
      </List>
      {dateRange && <DateRangeFields range={dateRange} onChange={setDateRange} />}
      <Button label={t('history.applyFilter')} onPress={() => onChange({activity, dateRange})} />
    </>
  );
}

export function FilterSheet({filter, onChange, ...sheetProps}: FilterProps & SheetProps) {
  const {t} = useTranslation();

  function applyFilter(changedFilter: HistoryFilter): void {
    onChange(changedFilter);
    sheetProps.onClose();
  }

  return (
    <BottomSheet title={t('history.filter')} {...sheetProps}>
      <FilterForm filter={filter} onChange={applyFilter} />
    </BottomSheet>
  );
}

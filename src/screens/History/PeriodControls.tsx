import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Pager} from '../../components/Pager';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getPeriodRange, type HistoryPeriod, PERIOD_UNITS} from '../../domain/history';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS, formatDateRange} from '../../utils/dateFormats';

const TITLE_FORMATS = {month: DATE_FORMATS.monthAndYear, year: 'YYYY'};

interface PeriodControlsProps {
  period: HistoryPeriod;
  firstWorkoutDate: string;
  onChange(period: HistoryPeriod): void;
}

export function PeriodControls({period, firstWorkoutDate, onChange}: PeriodControlsProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {unit, offset} = period;
  const range = getPeriodRange(period, today);
  return (
    <>
      <SegmentedControl
        label={t('history.period')}
        options={PERIOD_UNITS.map(value => ({value, label: t(`history.periods.${value}`)}))}
        value={unit}
        onChange={value => onChange({unit: value, offset: 0})}
      />
      {unit !== 'all' && range && (
        <Pager
          title={
            unit === 'week'
              ? formatDateRange(range, today)
              : moment(range.firstDate).format(TITLE_FORMATS[unit])
          }
          subtitle={t(`history.steps.${unit}.age`, {count: Math.abs(offset)})}
          previous={{
            label: t(`history.steps.${unit}.previous`),
            isDisabled: range.firstDate <= firstWorkoutDate,
          }}
          next={{label: t(`history.steps.${unit}.next`), isDisabled: offset === 0}}
          onChange={step => onChange({unit, offset: offset + step})}
        />
      )}
    </>
  );
}

import moment from 'moment';

import {getLocalDate} from '../../domain/dates';
import type {Form} from '../../hooks/useForm';
import {DateField} from './DateField';

interface DayFieldProps<Name extends string, Values> {
  form: Form<Values>;
  name: Name;
  label: string;
  hint?: string;
  firstDate?: string;
  lastDate?: string;
}

/** A `DateField` for a form value that is a calendar date, such as "2026-05-04". */
export function DayField<Name extends string, Values extends Record<Name, string>>({
  form,
  name,
  firstDate,
  lastDate,
  ...fieldProps
}: DayFieldProps<Name, Values>) {
  return (
    <DateField
      {...fieldProps}
      mode="date"
      error={form.getFieldError(name)}
      value={moment(form.values[name]).toDate()}
      minimumDate={firstDate ? moment(firstDate).toDate() : undefined}
      maximumDate={lastDate ? moment(lastDate).endOf('day').toDate() : undefined}
      onChange={date => form.setFieldValue(name, getLocalDate(date.getTime()))}
    />
  );
}

import {min} from 'lodash';
import {useTranslation} from 'react-i18next';

import {DayField} from '../../components/form/DayField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {addDays} from '../../domain/dates';
import type {Plan, PlanBreak} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {addBreak} from '../../services/api/planChanges.api';
import type {Schemas} from '../../services/api/schemas';
import {ChangeFormScreen} from './ChangeFormScreen';

const BREAK_REASONS = ['ill', 'injured', 'away'] as const;
const DEFAULT_DAY_COUNT = 3;

/** The first date identifies a break, so that of `editedBreak` cannot change. */
export function BreakForm({plan, editedBreak}: {plan: Plan; editedBreak?: PlanBreak}) {
  const {t} = useTranslation();
  const today = useToday();
  const maxDate = addDays(plan.targetDate, -1);
  return (
    <ChangeFormScreen<Schemas['BreakCreate']>
      kind="break"
      initialValues={{
        reason: BREAK_REASONS.find(reason => reason === editedBreak?.reason) ?? 'ill',
        firstDate: editedBreak?.firstDate ?? today,
        lastDate: editedBreak?.lastDate ?? min([addDays(today, DEFAULT_DAY_COUNT - 1), maxDate])!,
      }}
      sendChange={(api, values) => addBreak(api, {planId: plan.id, ...values})}>
      {form => (
        <>
          <SegmentedField
            label={t('planChanges.break.reason')}
            hint={t(`planChanges.break.hints.${form.values.reason}`)}
            options={BREAK_REASONS.map(value => ({value, label: t(`planBreaks.${value}`)}))}
            value={form.values.reason}
            onChange={reason => form.setFieldValue('reason', reason)}
          />
          {!editedBreak && (
            <DayField
              form={form}
              name="firstDate"
              label={t('planChanges.break.first')}
              firstDate={plan.startDate}
              lastDate={maxDate}
            />
          )}
          <DayField
            form={form}
            name="lastDate"
            label={t('planChanges.break.last')}
            firstDate={form.values.firstDate}
            lastDate={maxDate}
          />
        </>
      )}
    </ChangeFormScreen>
  );
}

import {useTranslation} from 'react-i18next';

import {SwitchRow} from '../../components/ListRow';
import {buildCoachedSession} from '../../domain/plans/coachedSession';
import {findPlannedSession} from '../../domain/plans/plan';
import {canCoachSession} from '../../domain/recording/recording';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useActivePlan} from '../../queries/plans';
import {describeSession, formatSessionKind} from '../../utils/sessionText';
import type {RecordingOptionProps} from './optionProps';

/** Switches the coaching of today's session on or off. */
export function PlanSessionOptionRow({options, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const plan = useActivePlan();
  const today = useToday();
  const todaySession = plan && findPlannedSession(plan, today);
  const chosenSession = options.planSession?.isOutsidePlan ? null : options.planSession;
  const session = chosenSession ?? (todaySession && buildCoachedSession(todaySession, plan.speeds));
  return session && canCoachSession(options.activityTypeId, session.kind) ? (
    <SwitchRow
      icon="calendar-check"
      title={t('planSession.coachOption', {kind: formatSessionKind(session.kind)})}
      subtitle={describeSession(session, session.speeds, units)}
      isOn={chosenSession !== null}
      onChange={isOn => onChange({planSession: isOn ? session : null})}
    />
  ) : null;
}

import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {RequestError} from '../../components/form/FormError';
import {List, ListRow} from '../../components/ListRow';
import {listMoveTargets} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {usePlanMutation} from '../../queries/plans';
import {updatePlanSession} from '../../services/api/plans.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatSessionLabel} from '../../utils/sessionText';
import type {SessionFormProps} from './SaveSessionButton';

/** A tap on a day moves the session there. */
export function MoveSessionForm({plan, session, onClose}: SessionFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {mutate, error, isPending, variables} = usePlanMutation(updatePlanSession);

  function moveSession(date: string): void {
    if (!isPending) {
      mutate({planId: plan.id, sessionId: session.id, date}, {onSuccess: onClose});
    }
  }

  return (
    <>
      <RequestError error={error} />
      <List>
        {listMoveTargets(plan, session, useToday()).map(({date, other}) => (
          <ListRow
            key={date}
            title={moment(date).format(DATE_FORMATS.weekdayAndDate)}
            subtitle={
              other && t('planSession.swapWith', {session: formatSessionLabel(other, units)})
            }
            trailing={isPending && variables.date === date ? <ActivityIndicator /> : undefined}
            onPress={() => moveSession(date)}
          />
        ))}
      </List>
    </>
  );
}

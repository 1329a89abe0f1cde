import {clamp} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {FormError} from '../../components/form/FormError';
import {Row} from '../../components/Layout';
import {List, RadioRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {describeError} from '../../core/errorText';
import {listMoveTargets, type Plan, type PlanSession} from '../../domain/plans/plan';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {usePlanMutation} from '../../hooks/usePlan';
import {useToday} from '../../hooks/useToday';
import {updatePlanSession} from '../../services/api/plans.api';
import type {Schemas} from '../../services/api/schemas';
import {SIZES} from '../../theme/sizes';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatSessionLabel, formatSessionSize} from '../../utils/sessionText';

const DURATION_INCREMENT_S = 5 * 60;
/** In kilometres or miles. */
const DISTANCE_INCREMENT = 0.5;
const LARGE_INCREASE_FACTOR = 1.2;

interface SessionFormProps {
  plan: Plan;
  session: PlanSession;
  onClose(): void;
}

/** Disabled while `update` is null. */
function SaveButton({
  plan,
  session,
  update,
  onClose,
}: SessionFormProps & {update: Schemas['PlanSessionUpdate'] | null}) {
  const {t} = useTranslation();
  const {mutate, error, isPending} = usePlanMutation(updatePlanSession);
  return (
    <>
      {error && <FormError message={describeError(error)} />}
      <Button
        label={t('common.save')}
        isDisabled={update === null}
        isLoading={isPending}
        onPress={() =>
          mutate({planId: plan.id, sessionId: session.id, ...update}, {onSuccess: onClose})
        }
      />
    </>
  );
}

export function MoveSessionForm(props: SessionFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const targets = listMoveTargets(props.plan, props.session, useToday());
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  return (
    <>
      <List>
        {targets.map(({date, other}) => (
          <RadioRow
            key={date}
            title={moment(date).format(DATE_FORMATS.weekdayAndDate)}
            subtitle={
              other && t('planSession.swapWith', {session: formatSessionLabel(other, units)})
            }
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </List>
      <SaveButton {...props} update={selectedDate === null ? null : {date: selectedDate}} />
    </>
  );
}

export function ResizeSessionForm(props: SessionFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {targetDistanceM, targetDurationS, sizeRange} = props.session;
  const {minimum, maximum} = sizeRange!;
  const initialSize = targetDurationS ?? targetDistanceM ?? minimum;
  const increment = targetDurationS
    ? DURATION_INCREMENT_S
    : DISTANCE_INCREMENT * METERS_PER_DISTANCE_UNIT[units];
  const [size, setSize] = useState(initialSize);
  const resized = {targetDistanceM: size, targetDurationS: targetDurationS && size};
  const buttonProps = {variant: 'secondary', size: SIZES.controlHeight} as const;

  function changeSize(direction: -1 | 1): void {
    const incrementCount = Math.round(size / increment) + direction;
    setSize(clamp(Math.round(incrementCount * increment), minimum, maximum));
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          {...buttonProps}
          icon="minus"
          label={t('planSession.shorter')}
          isDisabled={size <= minimum}
          onPress={() => changeSize(-1)}
        />
        <AppText variant="headline" aria-live="polite">
          {formatSessionSize(resized, units).text}
        </AppText>
        <IconButton
          {...buttonProps}
          icon="plus"
          label={t('planSession.longer')}
          isDisabled={size >= maximum}
          onPress={() => changeSize(1)}
        />
      </Row>
      {size > initialSize * LARGE_INCREASE_FACTOR ? (
        <Notice icon="alert-outline" tone="warning" message={t('planSession.largeIncrease')} />
      ) : (
        <Notice icon="information-outline" message={t('planSession.resizeHint')} />
      )}
      <SaveButton {...props} update={size === initialSize ? null : {size}} />
    </>
  );
}

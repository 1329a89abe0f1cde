import {useTranslation} from 'react-i18next';

import type {RunGoal} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {describeGoal} from '../../utils/goalText';
import {AppText} from '../AppText';
import {Column, Row} from '../Layout';
import {ProgressBar} from '../ProgressBar';

export function GoalProgressBar({goal, percent}: {goal: RunGoal; percent: number}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const isReached = percent === 100;
  return (
    <Column gap={6}>
      <Row isWrapping justify="space-between">
        <AppText color="textMuted">{describeGoal(goal, units)}</AppText>
        <AppText variant="bodyStrong" color={isReached ? 'successText' : 'text'}>
          {isReached ? t('goals.reached') : t('goals.percent', {percent})}
        </AppText>
      </Row>
      <ProgressBar fraction={percent / 100} color={isReached ? 'success' : 'primary'} />
    </Column>
  );
}

import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import type {RunGoal} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {describeGoal} from './goalText';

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

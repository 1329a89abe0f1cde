import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {RunGoal} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {SIZES} from '../../theme/sizes';
import {useTheme} from '../../theme/useTheme';
import {formatDuration} from '../../utils/format';
import {formatGoalValue} from '../../utils/goalText';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Layout';
import {TONES} from '../Tag';

function classifyGap(aheadS: number) {
  if (aheadS === 0) {
    return {status: 'onPace', icon: 'check', tone: 'success'} as const;
  }
  return aheadS > 0
    ? ({status: 'ahead', icon: 'arrow-up', tone: 'success'} as const)
    : ({status: 'behind', icon: 'arrow-down', tone: 'warning'} as const);
}

export function PaceGap({goal, aheadS}: {goal: RunGoal; aheadS: number}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {units} = useAthlete();
  const {status, icon, tone} = classifyGap(aheadS);
  const {background, foreground} = TONES[tone];
  const gapS = Math.abs(aheadS);
  const gap = gapS < 60 ? t('goals.seconds', {seconds: gapS}) : formatDuration(gapS);
  return (
    <Row gap={8} justify="center" style={[styles.pill, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="bodyStrong" color={foreground} style={styles.text}>
        {t(`goals.gap.${status}`, {gap, target: formatGoalValue(goal, units).text})}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 16, paddingVertical: 6, borderRadius: SIZES.pillRadius},
  text: {flexShrink: 1},
});

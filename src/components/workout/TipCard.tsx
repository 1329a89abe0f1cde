import {useTranslation} from 'react-i18next';

import {i18n} from '../../core/i18n';
import type {CoachingTip} from '../../domain/plans/coachingTips';
import type {Units} from '../../domain/units';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useRunTip} from '../../hooks/useRunTip';
import {formatPace, formatShortDistance} from '../../utils/format';
import {describeLoad} from '../../utils/progressText';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconBadge} from '../Icon';
import {Column, Row} from '../Layout';

function describeTip(tip: CoachingTip, units: Units): string {
  switch (tip.kind) {
    case 'loadSpike':
      return i18n.t('coachingTips.loadSpike.message', {comparison: describeLoad(tip.week, units)});
    case 'distanceSpike':
      return i18n.t('coachingTips.distanceSpike.message', {
        distance: formatShortDistance(tip.distanceM, units).text,
        previousLongest: formatShortDistance(tip.previousLongestM, units).text,
      });
    case 'fastStart':
      return i18n.t('coachingTips.fastStart.message', {
        firstPace: formatPace(tip.firstSpeedMps, units).text,
        laterPace: formatPace(tip.laterSpeedMps, units).text,
      });
    case 'steadyProgress':
      return i18n.t('coachingTips.steadyProgress.message', {
        runCount: tip.runCount,
        distance: formatShortDistance(tip.distanceM, units).text,
      });
    default:
      return i18n.t(`coachingTips.${tip.kind}.message`, {...tip});
  }
}

export function TipCard({tip}: {tip: CoachingTip}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <Card>
      <Row gap={12}>
        <IconBadge
          name={tip.kind === 'loadSpike' ? 'alert-outline' : 'lightbulb-on-outline'}
          color="warningText"
          background="warningTint"
        />
        <Column flex={1}>
          <AppText variant="caption" color="textMuted">
            {t('coachingTips.caption')}
          </AppText>
          <AppText role="heading" variant="title">
            {t(`coachingTips.${tip.kind}.title`)}
          </AppText>
        </Column>
      </Row>
      <AppText>{describeTip(tip, units)}</AppText>
    </Card>
  );
}

export function RunTipCard({run}: {run: Workout}) {
  const tip = useRunTip(run);
  return tip && <TipCard tip={tip} />;
}

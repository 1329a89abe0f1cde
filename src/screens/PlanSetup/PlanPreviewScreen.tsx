import {maxBy} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RequestError} from '../../components/form/FormError';
import {List} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {GoalTimeNotice, WarningNotice} from '../../components/plans/OutlookNotices';
import {SessionRow} from '../../components/plans/SessionRow';
import {VolumeChart} from '../../components/plans/VolumeChart';
import {WeekPager} from '../../components/plans/WeekPager';
import {Screen} from '../../components/Screen';
import {StatGrid} from '../../components/StatValue';
import {
  calculateWeekTotal,
  countWeeks,
  findLongestRun,
  getFirstWeekNumber,
  listWeekSessions,
  listWeekTotals,
  type PlanPreview,
} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootScreenProps} from '../../navigation/types';
import {usePlanMutation} from '../../queries/plans';
import {createPlan} from '../../services/api/plans.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber, formatShortDistance} from '../../utils/format';
import {formatPlanTitle} from '../../utils/planText';
import {describeSession, formatSessionSize} from '../../utils/sessionText';

/** Rounding alone moves the first week by less than this. */
const MIN_EXPLAINED_START_CHANGE_M = 500;

function FeasibilityNotice({preview}: {preview: PlanPreview}) {
  const {t} = useTranslation();
  const message = t(`planPreview.feasible.${preview.goalType}`);
  return preview.warning ? (
    <WarningNotice plan={preview} />
  ) : (
    <Notice icon="check-circle-outline" tone="success" message={message} />
  );
}

/** Says why week 1 differs from the weekly distance that the user entered. */
function FirstWeekNotice({preview}: {preview: PlanPreview}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {volumeM, durationS} = calculateWeekTotal(preview, 1);
  const changeM = volumeM - preview.weeklyDistanceM;
  if (preview.catalogId || durationS || Math.abs(changeM) < MIN_EXPLAINED_START_CHANGE_M) {
    return null;
  }
  const message = t(changeM < 0 ? 'planPreview.lowerStart' : 'planPreview.higherStart', {
    firstWeek: formatShortDistance(volumeM, units).text,
    current: formatShortDistance(preview.weeklyDistanceM, units).text,
  });
  return <Notice icon="information-outline" message={message} />;
}

export function PlanPreviewScreen({route, navigation}: RootScreenProps<'PlanPreview'>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {request, preview} = route.params;
  const {mutate, error, isPending} = usePlanMutation(createPlan);
  const [weekNumber, setWeekNumber] = useState(getFirstWeekNumber(preview));
  const totals = listWeekTotals(preview);
  const {volumeM, durationS} = maxBy(totals, 'volumeM')!;
  const peakWeek = {targetDistanceM: volumeM, targetDurationS: durationS};
  const startPlan = (): void =>
    mutate(request, {onSuccess: () => navigation.popTo('Tabs', {screen: 'PlansTab'})});
  return (
    <Screen
      title={t('planPreview.title')}
      footer={
        <>
          <RequestError error={error} />
          {preview.warning && (
            <Button label={t('planPreview.change')} onPress={navigation.goBack} />
          )}
          <Button
            label={t(preview.warning ? 'planPreview.startAnyway' : 'planPreview.start')}
            variant={preview.warning ? 'text' : 'primary'}
            isCompact={preview.warning !== null}
            isLoading={isPending}
            onPress={startPlan}
          />
        </>
      }>
      <Card
        title={formatPlanTitle(preview, units)}
        caption={t('plans.endDate', {
          date: moment(preview.targetDate).format(DATE_FORMATS.fullDate),
        })}>
        <FeasibilityNotice preview={preview} />
        <GoalTimeNotice plan={preview} />
        <FirstWeekNotice preview={preview} />
        <StatGrid
          stats={[
            {label: t('planPreview.weeks'), value: formatNumber(countWeeks(preview))},
            {label: t('planPreview.peakWeek'), ...formatSessionSize(peakWeek, units)},
            {label: t('planPreview.peakRun'), ...formatSessionSize(findLongestRun(preview), units)},
          ]}
        />
        <VolumeChart totals={totals} />
      </Card>
      <Card>
        <WeekPager plan={preview} weekNumber={weekNumber} onChange={setWeekNumber} />
        <List>
          {listWeekSessions(preview, weekNumber).map(session => (
            <SessionRow
              key={session.date}
              session={session}
              subtitle={describeSession(session, preview.speeds, units)}
            />
          ))}
        </List>
      </Card>
    </Screen>
  );
}

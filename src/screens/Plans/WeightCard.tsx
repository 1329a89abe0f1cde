import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {StatGrid} from '../../components/StatValue';
import {i18n} from '../../core/i18n';
import type {Plan} from '../../domain/plans/plan';
import {calculateWeightTrend, MAX_WEEKLY_LOSS_KG} from '../../domain/plans/weightTrend';
import type {Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS, formatRelativeDate} from '../../utils/dateFormats';
import {formatWeight} from '../../utils/format';
import {WeightChart} from './WeightChart';
import {WeightEntryForm} from './WeightEntryForm';

const LISTED_ENTRY_COUNT = 3;

function describeWeightTrend(plan: Plan, latestKg: number, units: Units): string {
  const trend = calculateWeightTrend(plan);
  if (trend?.isTooFast) {
    return i18n.t('weightLog.trend.tooFast', {
      weeklyLoss: formatWeight(-trend.weeklyChangeKg, units).text,
      maxLoss: formatWeight(MAX_WEEKLY_LOSS_KG, units).text,
    });
  }
  if (latestKg <= plan.targetValue) {
    return i18n.t('weightLog.trend.reached');
  }
  if (!trend) {
    return i18n.t('weightLog.trend.unknown');
  }
  if (trend.weeklyChangeKg >= 0) {
    return i18n.t('weightLog.trend.notFalling');
  }
  return i18n.t(trend.isOnTarget ? 'weightLog.trend.onTarget' : 'weightLog.trend.behind', {
    weeklyLoss: formatWeight(-trend.weeklyChangeKg, units).text,
    projectedWeight: formatWeight(trend.projectedKg, units).text,
    date: moment(plan.targetDate).format(DATE_FORMATS.dayAndMonth),
  });
}

export function WeightCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const [editedEntry, setEditedEntry] = useState<Plan['weightEntries'][number] | null>(null);
  const closeSheet = (): void => setEditedEntry(null);
  const latestKg = plan.weightEntries.at(-1)!.weightKg;
  return (
    <Card
      title={t('weightLog.title')}
      action={{
        label: t('weightLog.add'),
        onPress: () => setEditedEntry({date: today, weightKg: latestKg}),
      }}>
      <StatGrid
        stats={[
          {label: t('weightLog.start'), ...formatWeight(plan.weightEntries[0]!.weightKg, units)},
          {label: t('weightLog.latest'), ...formatWeight(latestKg, units)},
          {label: t('weightLog.target'), ...formatWeight(plan.targetValue, units)},
        ]}
      />
      <WeightChart plan={plan} />
      <Notice
        icon="scale-bathroom"
        tone={calculateWeightTrend(plan)?.isTooFast ? 'warning' : 'info'}
        message={describeWeightTrend(plan, latestKg, units)}
      />
      <List>
        {plan.weightEntries
          .slice(-LISTED_ENTRY_COUNT)
          .reverse()
          .map(entry => (
            <ListRow
              key={entry.date}
              title={formatWeight(entry.weightKg, units).text}
              subtitle={formatRelativeDate(entry.date, today)}
              onPress={() => setEditedEntry(entry)}
            />
          ))}
      </List>
      {editedEntry && (
        <BottomSheet
          title={formatRelativeDate(editedEntry.date, today)}
          isVisible
          onClose={closeSheet}>
          <WeightEntryForm plan={plan} entry={editedEntry} onClose={closeSheet} />
        </BottomSheet>
      )}
    </Card>
  );
}

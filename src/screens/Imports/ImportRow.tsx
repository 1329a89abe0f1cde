import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {IconBadge, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {type Tone, TONES} from '../../components/Tag';
import {i18n} from '../../core/i18n';
import type {FileImport} from '../../services/api/imports.api';
import {formatNumber} from '../../utils/format';
import {countOutcomes, findLoneSkipReason, listOutcomes, WORKOUT_OUTCOMES} from './importOutcomes';
import {ProgressRow} from './ProgressRow';

function describeResult(fileImport: FileImport): string {
  const {failureReason, guessedSportCount, restoredCount} = fileImport;
  const counts = countOutcomes(fileImport);
  const skipReason = findLoneSkipReason(fileImport);
  // No line may break between a count and its word.
  const countTexts = WORKOUT_OUTCOMES.filter(outcome => counts[outcome] > 0).map(outcome =>
    i18n.t(`imports.counts.${outcome}`, {count: counts[outcome]}).replace(' ', '\u00a0'),
  );
  return compact([
    ...(skipReason ? [i18n.t(`imports.reasons.${skipReason}`)] : countTexts),
    guessedSportCount > 0 && i18n.t('imports.counts.guessed', {count: guessedSportCount}),
    restoredCount > 0 && i18n.t('imports.counts.restored'),
    failureReason && i18n.t(`imports.reasons.${failureReason}`),
  ]).join(' · ');
}

function selectBadge(fileImport: FileImport): [IconName, Tone] {
  const {imported, merged, restored, route, duplicate, skipped} = countOutcomes(fileImport);
  const hasNewData = imported + merged + restored > 0;
  if (fileImport.failureReason || (skipped > 0 && !hasNewData && route + duplicate === 0)) {
    return ['alert-outline', 'warning'];
  }
  if (hasNewData) {
    return ['check', 'success'];
  }
  if (route > 0) {
    return ['map-marker-path', 'info'];
  }
  return [duplicate > 0 ? 'check-all' : 'file-cancel-outline', 'neutral'];
}

export function ImportRow({fileImport}: {fileImport: FileImport}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileName, entryCount, processedCount} = fileImport;

  if (fileImport.finishedAt === null) {
    const counts = {processed: formatNumber(processedCount), total: formatNumber(entryCount)};
    return (
      <ProgressRow
        title={fileName}
        subtitle={entryCount ? t('imports.progress', counts) : t('imports.waiting')}
        icon="file-sync-outline"
        fraction={entryCount ? processedCount / entryCount : 0}
      />
    );
  }
  const [icon, tone] = selectBadge(fileImport);
  const hasReport = listOutcomes(fileImport).length > 0;
  return (
    <ListRow
      title={fileName}
      subtitle={describeResult(fileImport) || t('imports.noResults')}
      leading={
        <IconBadge name={icon} color={TONES[tone].foreground} background={TONES[tone].background} />
      }
      onPress={hasReport ? () => navigation.navigate('ImportReport', {fileImport}) : undefined}
    />
  );
}

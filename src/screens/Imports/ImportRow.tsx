import {useNavigation} from '@react-navigation/native';
import {compact, without} from 'lodash';
import {useTranslation} from 'react-i18next';

import {IconBadge, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {type Tone, TONES} from '../../components/Tag';
import {i18n} from '../../core/i18n';
import type {FileImport, ImportOutcome} from '../../services/api/imports.api';
import {formatNumber} from '../../utils/format';
import {ProgressRow} from './ProgressRow';

const WORKOUT_OUTCOMES = ['imported', 'merged', 'route', 'skipped'] as const;

export function listOutcomes({counts, restoredCount, otherFileCount}: FileImport): ImportOutcome[] {
  const allCounts = {...counts, restored: restoredCount, other: otherFileCount};
  return [...WORKOUT_OUTCOMES, 'restored' as const, 'other' as const].filter(
    outcome => allCounts[outcome] > 0,
  );
}

/** The reason stands for the whole upload if its only item was skipped. */
function findLoneSkipReason(fileImport: FileImport): FileImport['skipReason'] {
  return without(listOutcomes(fileImport), 'other').length === 1 ? fileImport.skipReason : null;
}

function describeResult(fileImport: FileImport): string {
  const {counts, failureReason, guessedSportCount, restoredCount} = fileImport;
  const skipReason = findLoneSkipReason(fileImport);
  const countTexts = WORKOUT_OUTCOMES.filter(outcome => counts[outcome] > 0).map(outcome =>
    i18n.t(`imports.counts.${outcome}`, {count: counts[outcome]}),
  );
  return compact([
    ...(skipReason ? [i18n.t(`imports.reasons.${skipReason}`)] : countTexts),
    guessedSportCount > 0 && i18n.t('imports.counts.guessed', {count: guessedSportCount}),
    restoredCount > 0 && i18n.t('imports.counts.restored'),
    failureReason && i18n.t(`imports.reasons.${failureReason}`),
  ]).join(' · ');
}

function selectBadge(fileImport: FileImport): [IconName, Tone] {
  const {counts, failureReason, restoredCount} = fileImport;
  const skipReason = findLoneSkipReason(fileImport);
  if (failureReason || (skipReason && skipReason !== 'already_imported')) {
    return ['alert-outline', 'warning'];
  }
  if (counts.imported + counts.merged > 0 || restoredCount > 0) {
    return ['check', 'success'];
  }
  return counts.route > 0 ? ['map-marker-path', 'info'] : ['file-cancel-outline', 'neutral'];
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

import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {IconBadge, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {type Tone, TONES} from '../../components/Tag';
import {i18n} from '../../core/i18n';
import type {FileImport, ImportOutcome} from '../../services/api/imports.api';
import {formatNumber} from '../../utils/format';
import {ProgressRow} from './ProgressRow';

const OUTCOMES: ImportOutcome[] = ['imported', 'merged', 'route', 'skipped'];

export function listOutcomes({counts}: FileImport): ImportOutcome[] {
  return OUTCOMES.filter(outcome => counts[outcome] > 0);
}

function describeResult(fileImport: FileImport): string {
  const {counts, failureReason} = fileImport;
  const countTexts = listOutcomes(fileImport).map(outcome =>
    i18n.t(`imports.counts.${outcome}`, {count: counts[outcome]}),
  );
  const failureText = failureReason && i18n.t(`imports.reasons.${failureReason}`);
  return compact([...countTexts, failureText]).join(' · ');
}

function selectBadge({counts, failureReason}: FileImport): [IconName, Tone] {
  if (failureReason) {
    return ['alert-outline', 'warning'];
  }
  if (counts.imported + counts.merged > 0) {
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

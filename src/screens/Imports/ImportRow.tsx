import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconBadge, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {type Tone, TONES} from '../../components/Tag';
import type {FileImport, ImportOutcome} from '../../services/api/imports.api';
import {formatNumber} from '../../utils/format';

const OUTCOMES: ImportOutcome[] = ['imported', 'merged', 'route', 'skipped'];

interface ProgressRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  fraction: number;
}

export function listOutcomes({counts}: FileImport): ImportOutcome[] {
  return OUTCOMES.filter(outcome => counts[outcome] > 0);
}

function describeResult(fileImport: FileImport, t: TFunction): string {
  const {counts, failureReason} = fileImport;
  const parts = listOutcomes(fileImport).map(outcome =>
    t(`imports.counts.${outcome}`, {count: counts[outcome]}),
  );
  return [...parts, ...(failureReason ? [t(`imports.reasons.${failureReason}`)] : [])].join(' · ');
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

export function ProgressRow({fraction, ...rowProps}: ProgressRowProps) {
  return (
    <ListRow {...rowProps}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} />
      </View>
    </ListRow>
  );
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
      subtitle={describeResult(fileImport, t) || t('imports.noResults')}
      leading={
        <IconBadge name={icon} color={TONES[tone].foreground} background={TONES[tone].background} />
      }
      onPress={hasReport ? () => navigation.navigate('ImportReport', {fileImport}) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: 8},
});

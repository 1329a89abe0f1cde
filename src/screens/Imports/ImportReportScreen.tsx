import {chunk} from 'lodash';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ErrorState} from '../../components/ErrorState';
import {Column, Row} from '../../components/Layout';
import {List} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListScreen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {StatGrid} from '../../components/StatValue';
import type {RootScreenProps} from '../../navigation/types';
import {useImportItemsQuery} from '../../queries/imports';
import {
  type FileImport,
  IMPORT_ITEM_PAGE_SIZE,
  type ImportOutcome,
} from '../../services/api/imports.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber} from '../../utils/format';
import {ImportItemRow} from './ImportItemRow';
import {countOutcomes, listOutcomes} from './importOutcomes';

const SUMMARY_OUTCOMES = ['imported', 'merged', 'duplicate', 'skipped'] as const;

interface SummaryCardProps {
  fileImport: FileImport;
  outcome: ImportOutcome;
  onOutcomeChange(outcome: ImportOutcome): void;
}

function SummaryCard({fileImport, outcome, onOutcomeChange}: SummaryCardProps) {
  const {t} = useTranslation();
  const {fileName, createdAt, failureReason} = fileImport;
  const counts = countOutcomes(fileImport);
  const outcomes = listOutcomes(fileImport);
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {moment(createdAt).format(DATE_FORMATS.fullDateAndTime)}
        </AppText>
      </Column>
      <StatGrid
        stats={SUMMARY_OUTCOMES.filter(name => name === 'imported' || counts[name] > 0).map(
          name => ({
            label: t(`imports.outcomes.${name}.label`),
            value: formatNumber(counts[name]),
          }),
        )}
      />
      {failureReason && (
        <Notice
          icon="alert-outline"
          tone="warning"
          message={t(`imports.reasons.${failureReason}`)}
        />
      )}
      {outcomes.length > 1 && (
        <Row
          role="group"
          aria-label={t('imports.outcomeFilter')}
          gap={8}
          isWrapping
          style={styles.chips}>
          {outcomes.map(value => (
            <Chip
              key={value}
              label={t(`imports.outcomes.${value}.label`)}
              isSelected={value === outcome}
              onPress={() => onOutcomeChange(value)}
            />
          ))}
        </Row>
      )}
      <AppText variant="caption" color="textMuted">
        {t(`imports.outcomes.${outcome}.hint`)}
      </AppText>
    </Card>
  );
}

export function ImportReportScreen({route}: RootScreenProps<'ImportReport'>) {
  const {t} = useTranslation();
  const {fileImport} = route.params;
  const [outcome, setOutcome] = useState(listOutcomes(fileImport)[0]!);
  const itemsQuery = useImportItemsQuery(fileImport.id, outcome);
  const {hasNextPage, isFetching, isFetchNextPageError, fetchNextPage} = itemsQuery;
  const nextPageState = isFetchNextPageError ? (
    <ErrorState error={itemsQuery.error} onRetry={() => fetchNextPage()} />
  ) : (
    hasNextPage && <ListSkeleton rowCount={2} />
  );
  return (
    <ListScreen
      title={t('imports.reportTitle')}
      data={chunk(itemsQuery.data, IMPORT_ITEM_PAGE_SIZE)}
      keyExtractor={items => items[0]!.id}
      renderItem={({item: items}) => (
        <Card>
          <List>
            {items.map(item => (
              <ImportItemRow key={item.id} item={item} />
            ))}
          </List>
        </Card>
      )}
      onEndReached={() => hasNextPage && !isFetching && !isFetchNextPageError && fetchNextPage()}
      ListHeaderComponent={
        <SummaryCard fileImport={fileImport} outcome={outcome} onOutcomeChange={setOutcome} />
      }
      ListFooterComponent={
        <QueryBoundary query={itemsQuery} skeleton={<ListSkeleton />}>
          {() => nextPageState}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: {rowGap: 0},
});

import {compact} from 'lodash';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import type {Effort} from '../../domain/track/EffortProfile';
import {useAthlete} from '../../hooks/useAthlete';
import {createThemedStyles} from '../../theme/useTheme';
import {formatNumber, formatPace} from '../../utils/format';

const INITIAL_ROW_COUNT = 22;
const ROW_COUNT_INCREMENT = 100;

export interface TableColumn<Item> {
  title: string;
  /** The share of the table's width. */
  flex?: number;
  isStrong?: boolean;
  isRightAligned?: boolean;
  renderCell(item: Item, index: number): ReactNode;
}

interface LapTableProps<Item> {
  label: string;
  items: Item[];
  columns: (TableColumn<Item> | false)[];
}

/** Grade-adjusted pace and heart rate, where any of `items` has them. */
export function useEffortColumns<Item extends Effort & {speedMps: number | null}>(
  items: Item[],
): Record<'gradeAdjustedPace' | 'heartRate', TableColumn<Item> | false> {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return {
    gradeAdjustedPace: items.some(item => item.gradeFactor !== null) && {
      title: t('laps.columns.gradeAdjusted'),
      renderCell: ({speedMps, gradeFactor}) =>
        formatPace(speedMps && gradeFactor && speedMps * gradeFactor, units).value,
    },
    heartRate: items.some(item => item.avgHr !== null) && {
      title: t('units.heartRate'),
      flex: 0.8,
      renderCell: ({avgHr}) => formatNumber(avgHr),
    },
  };
}

function Cell<Item>({column, children}: {column: TableColumn<Item>; children: ReactNode}) {
  const {flex = 1, isRightAligned} = column;
  return (
    <Column flex={flex} align={isRightAligned ? 'flex-end' : undefined}>
      {children}
    </Column>
  );
}

export function LapTable<Item>({label, items, columns}: LapTableProps<Item>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const shownColumns = compact(columns);

  function renderCell(column: TableColumn<Item>, item: Item, index: number): ReactNode {
    const content = column.renderCell(item, index);
    return typeof content === 'string' ? (
      <AppText
        variant={column.isStrong ? 'bodyStrong' : 'caption'}
        aria-label={`${column.title} ${content}`}
        maxFontSizeMultiplier={1.2}>
        {content}
      </AppText>
    ) : (
      content
    );
  }

  return (
    <Column>
      <Row aria-hidden gap={4} align="flex-end" style={styles.header}>
        {shownColumns.map(column => (
          <Cell key={column.title} column={column}>
            <AppText
              variant="caption"
              color="textMuted"
              align={column.isRightAligned ? 'right' : undefined}
              maxFontSizeMultiplier={1.2}>
              {column.title}
            </AppText>
          </Cell>
        ))}
      </Row>
      <Column role="list" aria-label={label}>
        {items.slice(0, rowCount).map((item, index) => (
          <Row key={index} accessible role="listitem" gap={4} style={styles.row}>
            {shownColumns.map(column => (
              <Cell key={column.title} column={column}>
                {renderCell(column, item, index)}
              </Cell>
            ))}
          </Row>
        ))}
      </Column>
      {items.length > rowCount && (
        <Button
          label={t('laps.showMore')}
          variant="secondary"
          isCompact
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {paddingBottom: 6},
  row: {minHeight: 34, paddingVertical: 4, borderTopWidth: 1, borderTopColor: colors.border},
}));

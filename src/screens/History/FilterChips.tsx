import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {useToday} from '../../hooks/useToday';
import {formatDateRange} from '../../utils/dateFormats';
import type {FilterProps} from './historyFilter';

/** Pressing a chip removes its part of the filter. */
export function FilterChips({filter: {activity, dateRange}, onChange}: FilterProps) {
  const today = useToday();
  return (
    <Row isWrapping gap={8}>
      {activity && (
        <Chip
          label={activity.label}
          actionIcon="close"
          isFloating
          onPress={() => onChange({dateRange})}
        />
      )}
      {dateRange && (
        <Chip
          label={formatDateRange(dateRange, today)}
          actionIcon="close"
          isFloating
          onPress={() => onChange({activity})}
        />
      )}
    </Row>
  );
}

import moment from 'moment';
import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ScheduledSession} from '../../domain/plans/plan';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatSessionTitle} from '../../utils/sessionText';
import {AppText} from '../AppText';
import {Column, Row} from '../Layout';
import {ListRow} from '../ListRow';
import {useSessionColors} from './useSessionColors';

type SessionRowProps = Partial<ComponentProps<typeof ListRow>> & {session: ScheduledSession};

/** A list row that starts with the session's date and colour. */
export function SessionRow({session, ...rowProps}: SessionRowProps) {
  const backgroundColor = useSessionColors()[session.kind];
  const date = moment(session.date);
  return (
    <ListRow
      title={formatSessionTitle(session)}
      leading={
        <Row gap={10}>
          <Column align="center" style={styles.date}>
            <AppText variant="caption" color="textMuted">
              {date.format(DATE_FORMATS.shortWeekday)}
            </AppText>
            <AppText variant="button">{date.format(DATE_FORMATS.dayOfMonth)}</AppText>
          </Column>
          <View style={[styles.stripe, {backgroundColor}]} />
        </Row>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  date: {minWidth: 32},
  stripe: {width: 5, height: 36, borderRadius: 3},
});

import {range} from 'lodash';

import {formatWeekday} from '../utils/dateFormats';
import {AppText} from './AppText';
import {Column, Row} from './Layout';

/** The header of a month calendar, from Monday. */
export function WeekdayNames() {
  return (
    <Row aria-hidden>
      {range(7).map(weekday => (
        <Column key={weekday} flex={1} align="center">
          <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.2}>
            {formatWeekday(weekday)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

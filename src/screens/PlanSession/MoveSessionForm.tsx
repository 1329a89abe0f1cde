import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {List, RadioRow} from '../../components/ListRow';
import {listMoveTargets} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatSessionLabel} from '../../utils/sessionText';
import {SaveSessionButton, type SessionFormProps} from './SaveSessionButton';

export function MoveSessionForm(props: SessionFormProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const targets = listMoveTargets(props.plan, props.session, useToday());
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  return (
    <>
      <List>
        {targets.map(({date, other}) => (
          <RadioRow
            key={date}
            title={moment(date).format(DATE_FORMATS.weekdayAndDate)}
            subtitle={
              other && t('planSession.swapWith', {session: formatSessionLabel(other, units)})
            }
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </List>
      <SaveSessionButton {...props} update={selectedDate === null ? null : {date: selectedDate}} />
    </>
  );
}

import {range, sortBy, xor} from 'lodash';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {array} from 'yup';

import {i18n} from '../../core/i18n';
import type {TrainingDays} from '../../domain/plans/plan';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {DATE_FORMATS, formatWeekday} from '../../utils/dateFormats';
import {AppText} from '../AppText';
import {Field} from '../form/Field';
import {SegmentedField} from '../form/SegmentedField';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';

const MIN_DAY_COUNT = 2;
const MAX_DAY_COUNT = 6;
/** On a narrower screen, seven touch targets do not fit into one row. */
const MIN_SINGLE_ROW_WIDTH = 386;

export const weekdaysSchema = array()
  .min(MIN_DAY_COUNT, () => i18n.t('trainingDays.tooFew'))
  .max(MAX_DAY_COUNT, () => i18n.t('trainingDays.tooMany'));

interface TrainingDaysFieldsProps {
  value: TrainingDays;
  error: string | undefined;
  onChange(value: TrainingDays): void;
}

export function TrainingDaysFields({value, error, onChange}: TrainingDaysFieldsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const widthStyle =
    width / fontScale < MIN_SINGLE_ROW_WIDTH ? styles.quarterWidth : styles.equalWidth;
  const {weekdays, longRunWeekday} = value;

  function toggleWeekday(weekday: number): void {
    const selection = sortBy(xor(weekdays, [weekday]));
    onChange({
      weekdays: selection,
      longRunWeekday: selection.includes(longRunWeekday) ? longRunWeekday : (selection.at(-1) ?? 0),
    });
  }

  return (
    <>
      <Field
        label={t('trainingDays.weekdays')}
        hint={t('trainingDays.dayCount', {count: weekdays.length})}
        error={error}>
        <Row gap={3} isWrapping>
          {range(7).map(weekday => (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, DATE_FORMATS.weekday)}
              aria-checked={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, widthStyle, weekdays.includes(weekday) && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={weekdays.includes(weekday) ? 'onPrimary' : 'textMuted'}>
                {formatWeekday(weekday)}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Field>
      {weekdays.length >= MIN_DAY_COUNT && (
        <SegmentedField
          label={t('trainingDays.longRun')}
          options={weekdays.map(weekday => ({value: weekday, label: formatWeekday(weekday)}))}
          value={longRunWeekday}
          onChange={weekday => onChange({weekdays, longRunWeekday: weekday})}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    minHeight: SIZES.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.surfaceMuted,
  },
  equalWidth: {flex: 1},
  quarterWidth: {width: '24%'},
  selected: {backgroundColor: colors.primary},
}));

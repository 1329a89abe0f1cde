import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '../../core/contexts';
import type {DatePickerProps} from '../../platform/views';
import {useTheme} from '../../theme/useTheme';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {AppText} from '../AppText';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Column} from '../Layout';
import {Touchable} from '../Touchable';
import {Field, type FieldProps, useFieldStyles} from './Field';

type DateFieldProps = FieldProps & Omit<DatePickerProps, 'isDark' | 'accessibilityLabel'>;

export function DateField({label, hint, error, style, ...pickerProps}: DateFieldProps) {
  const {t} = useTranslation();
  const {DatePicker} = useAdapters();
  const {isDark} = useTheme();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = moment(pickerProps.value).format(
    pickerProps.mode === 'date' ? DATE_FORMATS.fullDate : DATE_FORMATS.fullDateAndTime,
  );
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, styles.pillContent, error !== undefined && styles.invalid]}>
        <AppText style={styles.value}>{text}</AppText>
        <Icon name="calendar-blank-outline" color="textMuted" />
      </Touchable>
      <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Column align="center">
          <DatePicker {...pickerProps} isDark={isDark} accessibilityLabel={label} />
        </Column>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </Field>
  );
}

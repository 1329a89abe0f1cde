import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {DurationInput} from '../../utils/durationInput';
import {Row} from '../Layout';
import {Field} from './Field';
import {TextField} from './TextField';

const DURATION_PARTS: (keyof DurationInput)[] = ['hours', 'minutes', 'seconds'];

interface DurationFieldProps {
  label: string;
  value: DurationInput;
  error: string | undefined;
  onChange(value: DurationInput): void;
}

export function DurationField({label, value, error, onChange}: DurationFieldProps) {
  const {t} = useTranslation();
  return (
    <Field label={label} error={error}>
      <Row gap={6}>
        {DURATION_PARTS.map(part => (
          <TextField
            key={part}
            label={t(`workoutForm.durationParts.${part}.label`)}
            unit={t(`workoutForm.durationParts.${part}.unit`)}
            isLabelHidden
            placeholder="0"
            inputMode="numeric"
            value={value[part]}
            onChangeText={text => onChange({...value, [part]: text})}
            style={part === 'minutes' ? styles.widePart : styles.part}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  part: {flex: 4},
  widePart: {flex: 5},
});

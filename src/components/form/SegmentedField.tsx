import {type ChoiceProps, SegmentedControl} from '../SegmentedControl';
import {Field, type FieldProps} from './Field';

export function SegmentedField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) {
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

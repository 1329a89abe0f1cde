import {StatusBar} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';

import {SIZES} from '../../theme/sizes';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {Icon} from '../Icon';
import type {ChoiceProps, Option} from '../SegmentedControl';
import {Field, type FieldProps, useFieldStyles} from './Field';

export function DropdownField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) {
  const {colors} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Dropdown
        accessibilityLabel={fieldProps.label}
        data={options}
        labelField="label"
        valueField="value"
        value={options.find(option => option.value === value)}
        placeholder={fieldProps.label}
        onChange={(option: Option<Value>) => onChange(option.value)}
        renderRightIcon={() => <Icon name="chevron-down" color="textMuted" />}
        autoScroll={false}
        activeColor={colors.primaryTint}
        style={fieldStyles.pill}
        containerStyle={styles.menu}
        placeholderStyle={[fieldStyles.value, styles.placeholder]}
        selectedTextStyle={fieldStyles.value}
        itemTextStyle={fieldStyles.value}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {
    // The library adds Android's status bar height, which an edge-to-edge window already includes.
    transform: [{translateY: -(StatusBar.currentHeight ?? 0)}],
    overflow: 'hidden',
    borderRadius: SIZES.insetRadius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  placeholder: {color: colors.textMuted},
}));

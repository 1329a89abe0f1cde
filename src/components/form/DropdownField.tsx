import {useRef} from 'react';
import {View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';

import {SIZES} from '../../theme/sizes';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Layout';
import type {ChoiceProps, Option} from '../SegmentedControl';
import {Field, type FieldProps, useFieldStyles} from './Field';

function MenuItem({label, isSelected}: {label: string; isSelected?: boolean}) {
  const styles = useStyles();
  return (
    <Row accessible role="radio" aria-checked={isSelected} gap={8} style={styles.item}>
      <AppText variant="bodyStrong" style={styles.itemLabel}>
        {label}
      </AppText>
      {isSelected && <Icon name="check-circle" color="primary" />}
    </Row>
  );
}

export function DropdownField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) {
  const {colors} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const selectedOption = options.find(option => option.value === value);
  return (
    <Field {...fieldProps}>
      {/* The library gives its control neither a role nor a value. */}
      <View
        accessible
        role="combobox"
        aria-label={fieldProps.label}
        aria-valuetext={selectedOption?.label}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={() => dropdownRef.current?.open()}>
        <Dropdown
          ref={dropdownRef}
          // Under a field in a bottom sheet there is no room for the menu.
          mode="modal"
          data={options}
          labelField="label"
          valueField="value"
          value={selectedOption}
          placeholder={fieldProps.label}
          onChange={(option: Option<Value>) => onChange(option.value)}
          renderItem={({label}, isSelected) => <MenuItem label={label} isSelected={isSelected} />}
          renderRightIcon={() => <Icon name="chevron-down" color="textMuted" />}
          flatListProps={{role: 'radiogroup', accessibilityLabel: fieldProps.label}}
          autoScroll={false}
          activeColor={colors.primaryTint}
          backgroundColor={colors.scrim}
          style={fieldStyles.pill}
          containerStyle={styles.menu}
          placeholderStyle={[fieldStyles.value, styles.text, styles.placeholder]}
          selectedTextStyle={[fieldStyles.value, styles.text]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {
    maxHeight: '70%',
    overflow: 'hidden',
    borderRadius: SIZES.cardRadius,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {minHeight: SIZES.controlHeight, paddingHorizontal: 20},
  itemLabel: {flex: 1},
  // Only the text's row responds to a press, so it fills the pill's height.
  text: {paddingVertical: 12},
  placeholder: {color: colors.textMuted},
}));

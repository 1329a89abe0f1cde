import {View} from 'react-native';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Row} from './Layout';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** `label` is for screen readers; `SegmentedField` also shows it. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'surface' : 'textMuted'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {borderRadius: SIZES.pillRadius, backgroundColor: colors.surfaceMuted},
  target: {flexGrow: 1, flexShrink: 1, minHeight: SIZES.minTouchTarget, padding: 4},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: SIZES.pillRadius,
  },
  selected: {backgroundColor: colors.text},
}));

import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';

import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Icon, type IconName} from '../Icon';
import {Field, type FieldProps, PILL_PADDING, useFieldStyles} from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
  isPassword?: boolean;
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  unit,
  isPassword,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.pill,
          fieldStyles.pillContent,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          hitSlop={PILL_PADDING}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.value, styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit ? <AppText color="textMuted">{unit}</AppText> : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, minHeight: 48, padding: 0, outlineWidth: 0, outlineStyle: 'solid'},
  multiline: {minHeight: 92, paddingVertical: 12, textAlignVertical: 'top'},
  revealButton: {marginRight: -12},
});

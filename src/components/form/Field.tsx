import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {SIZES} from '../../theme/sizes';
import {FONTS} from '../../theme/typography';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Column} from '../Layout';

export interface FieldProps {
  label: string;
  /** For a field whose placeholder says the same, such as a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint under it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & {children: ReactNode}) {
  const styles = useFieldStyles();
  const message = error ?? hint;
  return (
    <Column gap={4} style={style}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textMuted" style={styles.caption}>
          {label}
        </AppText>
      )}
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          style={styles.caption}>
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  caption: {paddingHorizontal: 8},
  pill: {
    minHeight: SIZES.controlHeight,
    paddingHorizontal: 18,
    borderWidth: 2,
    borderRadius: SIZES.controlHeight / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pillContent: {flexDirection: 'row', alignItems: 'center', gap: 8},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.danger},
  value: {flex: 1, fontFamily: FONTS.regular, fontSize: 15, color: colors.text},
}));

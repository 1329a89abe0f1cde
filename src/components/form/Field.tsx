import {createContext, type ReactNode, useContext, useEffect, useRef} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {SIZES} from '../../theme/sizes';
import {FONTS} from '../../theme/typography';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';

export const PILL_PADDING = 18;

export interface FieldProps {
  label: string;
  /** For a field whose placeholder says the same, such as a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The views of the fields that show an error, for `FormScreen` to scroll to. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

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
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  const message = error ?? hint;

  useEffect(() => {
    const view = viewRef.current;
    if (error && view) {
      invalidFields?.add(view);
      return () => {
        invalidFields?.delete(view);
      };
    }
  }, [invalidFields, error]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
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
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  field: {gap: 4},
  caption: {paddingHorizontal: 8},
  pill: {
    minHeight: SIZES.controlHeight,
    paddingHorizontal: PILL_PADDING,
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

import {sumBy} from 'lodash';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme/colors';
import {NUMERAL_STYLE, TEXT_STYLES, type TextVariant} from '../theme/typography';
import {AppText} from './AppText';

/** The advance widths of Outfit's tabular digits and of its widest separator. */
const DIGIT_WIDTH_EM = 0.59;
const SEPARATOR_WIDTH_EM = 0.3;
const MAX_LINE_HEIGHT_EM = 1.3;

interface TickingNumberProps {
  value: string;
  variant: TextVariant;
  color?: ColorName;
  /** The font shrinks to fit it. */
  maxWidth?: number;
  maxFontSize?: number;
}

/** A number that changes while it is shown. Its digits are of equal width, so it does not jitter. */
export function TickingNumber({
  value,
  variant,
  color,
  maxWidth = Infinity,
  maxFontSize = Infinity,
}: TickingNumberProps) {
  const widthEm = sumBy([...value], character =>
    '.,:'.includes(character) ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM,
  );
  const fontSize = Math.min(TEXT_STYLES[variant].fontSize, maxFontSize, maxWidth / widthEm);
  const lineHeight = Math.min(TEXT_STYLES[variant].lineHeight, fontSize * MAX_LINE_HEIGHT_EM);
  return (
    <AppText
      aria-hidden
      color={color}
      allowFontScaling={false}
      style={[styles.number, {fontSize, lineHeight}]}>
      {value}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: NUMERAL_STYLE,
});

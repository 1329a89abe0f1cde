import {sumBy} from 'lodash';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../theme/colors';
import {TEXT_STYLES, type TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Row} from './Layout';

const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.28;
const MAX_LINE_HEIGHT_EM = 1.3;

interface TickingNumberProps {
  value: string;
  variant: TextVariant;
  color?: ColorName;
  /** The font shrinks to fit it. */
  maxWidth?: number;
  maxFontSize?: number;
}

/** Poppins digits differ in width, so each stands in a fixed cell and the number does not jitter. */
export function TickingNumber({
  value,
  variant,
  color,
  maxWidth = Infinity,
  maxFontSize = Infinity,
}: TickingNumberProps) {
  const cells = Array.from(value, character => ({
    character,
    widthEm: '.,:'.includes(character) ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM,
  }));
  const totalWidthEm = sumBy(cells, 'widthEm');
  const fontSize = Math.min(TEXT_STYLES[variant].fontSize, maxFontSize, maxWidth / totalWidthEm);
  const lineHeight = Math.min(TEXT_STYLES[variant].lineHeight, fontSize * MAX_LINE_HEIGHT_EM);
  return (
    <Row aria-hidden>
      {cells.map(({character, widthEm}, index) => (
        <AppText
          key={index}
          variant={variant}
          color={color}
          align="center"
          allowFontScaling={false}
          style={[
            styles.cell,
            {
              fontSize,
              lineHeight,
              width: fontSize,
              marginHorizontal: (fontSize * (widthEm - 1)) / 2,
            },
          ]}>
          {character}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {letterSpacing: 0},
});

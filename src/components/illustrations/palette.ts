import type {ThemeColors} from '../../theme/colors';

/** Each drawing is a function of these colours, on a grid of 220 × 120. */
export interface Palette {
  /** Sheets, dials and other large light shapes. */
  paper: string;
  /** The darkest detail on `paper`. */
  ink: string;
  /** Lines of text and other quiet detail on `paper`. */
  faint: string;
  /** Shapes in the background. */
  soft: string;
  main: string;
  green: string;
  amber: string;
  violet: string;
}

export function buildPalette(colors: ThemeColors): Palette {
  return {
    paper: colors.white,
    ink: colors.navy,
    faint: '#CFE3F6',
    soft: colors.chartMuted,
    main: colors.primary,
    green: colors.green,
    amber: colors.amber,
    violet: colors.violet,
  };
}

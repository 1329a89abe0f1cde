/** The same in both themes. */
export const BRAND_COLORS = {
  ink: '#171A21',
  white: '#FFFFFF',
  navy: '#28348A',
  blue: '#0A6BD6',
  sky: '#19B5F2',
  green: '#2FCB6E',
  violet: '#7A4BD6',
  amber: '#F5A623',
  mutedOnDark: '#A5B0C0',
  scrim: 'rgba(11, 13, 18, 0.6)',
};

export const LIGHT_COLORS = {
  background: '#EDF1F6',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F7FA',
  header: '#171A21',
  headerEdge: '#C9D0E4',
  text: '#171A21',
  textMuted: '#5F6B7A',
  border: '#E3E8EE',
  controlOff: '#8793A3',
  primary: '#0A6BD6',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4F2FE',
  chartMuted: '#A8D6FA',
  success: '#2FCB6E',
  successTint: '#DFF7E8',
  successText: '#0B7A3E',
  warningTint: '#FFF3DA',
  warningText: '#855200',
  danger: '#D92D43',
  ...BRAND_COLORS,
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#12151B',
  surface: '#20252F',
  surfaceMuted: '#2A303C',
  header: '#0B0D12',
  headerEdge: '#343B49',
  text: '#FFFFFF',
  textMuted: '#A5B0C0',
  border: '#343B49',
  controlOff: '#69748A',
  primary: '#19B5F2',
  onPrimary: '#171A21',
  primaryTint: '#15344F',
  chartMuted: '#235A80',
  success: '#2FCB6E',
  successTint: '#163A28',
  successText: '#62E89A',
  warningTint: '#3D2E10',
  warningText: '#F5A623',
  danger: '#FF6B7D',
  ...BRAND_COLORS,
};

export const LIGHT_GRADIENT = {
  colors: ['#28348A', '#0A6BD6', '#7CCDF5', LIGHT_COLORS.background],
  locations: [0.2, 0.48, 0.76, 1],
};

export const DARK_GRADIENT = {
  colors: ['#1B2463', '#0B3F7E', DARK_COLORS.background],
  locations: [0.2, 0.5, 1],
};

export const MEDAL_GRADIENTS = {
  gold: ['#FFD66B', '#F5A623'],
  red: ['#F5A623', '#D92D43'],
  blue: ['#19B5F2', '#28348A'],
  green: ['#2FCB6E', '#0B7A3E'],
  violet: ['#A883F5', '#5B2BB8'],
};

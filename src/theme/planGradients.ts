import {BRAND_COLORS} from './colors';

/** The catalog's cards, in both themes. White text has a contrast of 4.5:1 on every colour. */
export const PLAN_GRADIENTS = {
  first_5k: ['#075C30', '#0B854B'],
  '5k': ['#064E63', '#0A7F96'],
  '10k': ['#4A2199', BRAND_COLORS.violet],
  half_marathon: [BRAND_COLORS.navy, BRAND_COLORS.blue],
  marathon: ['#1D222C', '#3B465F'],
  get_active: ['#8A3208', '#BF5409'],
} as const;

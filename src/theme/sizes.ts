export const SIZES = {
  cardRadius: 25,
  cardPadding: 18,
  cardMargin: 12,
  insetRadius: 16,
  controlHeight: 52,
  minTouchTarget: 44,
  pillRadius: 999,
};

/** The second shadow is a pale edge, for the dark theme, in which the first is invisible. */
export const FLOATING_SHADOW = {
  boxShadow: '0 2px 12px rgba(23, 26, 33, 0.16), 0 0 0 1px rgba(255, 255, 255, 0.1)',
};

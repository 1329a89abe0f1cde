import {memoize} from 'lodash';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from './colors';

/** `App` provides the system setting, and a screen that is always dark overrides it. */
export const DarkThemeContext = createContext(false);

export function useTheme(): {isDark: boolean; colors: ThemeColors} {
  const isDark = useContext(DarkThemeContext);
  return {isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS};
}

/** Returns a hook that yields the StyleSheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: ThemeColors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}

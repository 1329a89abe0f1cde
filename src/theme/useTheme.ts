import {memoize} from 'lodash';
import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from './colors';

/** A value of true makes a subtree dark whatever the system setting is. */
export const ForcedDarkContext = createContext(false);

export function useTheme(): {isDark: boolean; colors: ThemeColors} {
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = useContext(ForcedDarkContext) || isSystemDark;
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

import { useContext } from 'react';

import { ThemeContext, type Theme } from '../context/ThemeContext';
import { darkColors, lightColors, type Colors } from '../theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '../theme';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/** Builds a style sheet once for each theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

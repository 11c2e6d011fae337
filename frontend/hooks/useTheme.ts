import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, type ColorSchemeName } from 'react-native';
import { themes, type Theme } from '../constants/theme';
import { Store } from '../utils/store';

function selectTheme(scheme: ColorSchemeName | null | undefined): Theme {
  return scheme === 'dark' ? themes.dark : themes.light;
}

/** Follows the system's appearance with one listener, however many components read the theme. */
class ThemeStore extends Store<Theme> {
  constructor() {
    super(selectTheme(Appearance.getColorScheme()));
    Appearance.addChangeListener(({ colorScheme }) => this.setState(selectTheme(colorScheme)));
  }
}

const themeStore = new ThemeStore();

export function useTheme(): Theme {
  return useSyncExternalStore(themeStore.subscribe, themeStore.getState);
}

/** Returns a hook that gives the current theme's style sheet. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, RADII, SHADOWS, SIZES, SPACING, TYPOGRAPHY } from './tokens';

function buildTheme(colorScheme, colors) {
  const buildTone = (name) => ({ foreground: colors[name], background: colors[`${name}Muted`] });
  return {
    colorScheme,
    // A tone's name is also the name of its foreground colour.
    colors: { ...colors, neutral: colors.textMuted },
    tones: {
      primary: buildTone('primary'),
      accent: buildTone('accent'),
      info: buildTone('info'),
      breeding: buildTone('breeding'),
      danger: buildTone('danger'),
      neutral: { foreground: colors.textMuted, background: colors.surfaceMuted },
    },
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    shadows: SHADOWS,
    typography: TYPOGRAPHY,
  };
}

export const THEMES = { light: buildTheme('light', LIGHT_COLORS), dark: buildTheme('dark', DARK_COLORS) };

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(theme)` for the current colour scheme. */
export function createStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}

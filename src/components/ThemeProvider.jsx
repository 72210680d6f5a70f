import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../store/slices/preferences';
import { ThemeContext, THEMES } from '../theme/theme';

export function ThemeProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

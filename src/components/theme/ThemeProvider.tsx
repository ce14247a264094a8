import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { BackgroundColorName } from '../../services/settings/settings';
import { SheetHost } from '../SheetHost';
import { createPalette, type ColorScheme, type Palette } from './palette';
import { BackgroundImageContext, PaletteContext } from './ThemeContext';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  backgroundColor?: BackgroundColorName;
  backgroundImageUri?: string | null;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  backgroundColor = 'standard',
  backgroundImageUri = null,
  children,
}: ThemeProviderProps): ReactElement {
  const background = backgroundImageUri ? 'image' : backgroundColor;
  const palette = useMemo(() => createPalette(colorScheme, background), [colorScheme, background]);
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);

  return (
    <PaletteContext value={palette}>
      <BackgroundImageContext value={backgroundImageUri}>
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <SheetHost theme={paperTheme}>{children}</SheetHost>
      </BackgroundImageContext>
    </PaletteContext>
  );
}

function createPaperTheme(palette: Palette): MD3Theme {
  const baseTheme = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentContainer,
      onPrimaryContainer: palette.accent,
      secondary: palette.accent,
      secondaryContainer: palette.accentContainer,
      onSecondaryContainer: palette.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.key,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.divider,
      error: palette.destructive,
      backdrop: palette.backdrop,
    },
  };
}

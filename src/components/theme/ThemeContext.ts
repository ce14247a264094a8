import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { createPalette, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(createPalette('light', 'standard'));

export const BackgroundImageContext = createContext<string | null>(null);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook whose style sheet is built once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();
  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(usePalette());
  };
}

import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes.js';

/** Returns the palette for the phone's light or dark setting. */
export function usePalette() {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Returns `createStyles(palette)` for the current palette. */
export function useStyles(createStyles) {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}

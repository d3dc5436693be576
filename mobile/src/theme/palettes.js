import { DARK_PICTURE_COLORS, LIGHT_PICTURE_COLORS } from './pictureColors.js';

// Both palettes have the same keys. A sport's colour is under the sport's name.

export const DARK_PALETTE = Object.freeze({
  background: '#0B1522',
  surface: '#142235',
  raisedSurface: '#1C2E46',
  border: '#24374F',
  controlBorder: '#66809F',
  text: '#F3F7FB',
  secondaryText: '#A9B8C9',
  brand: '#FF7A59',
  onBrand: '#0B1522',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FF8F9C',
  backdrop: '#000000A6',
  swim: '#38BDF8',
  bike: '#FBBF24',
  run: '#4ADE80',
  strength: '#C4A7FF',
  dryland: '#5EEAD4',
  brick: '#F9A8D4',
  picture: DARK_PICTURE_COLORS,
});

export const LIGHT_PALETTE = Object.freeze({
  background: '#F4F8F8',
  surface: '#FFFFFF',
  raisedSurface: '#EBF2F3',
  border: '#D8E4E6',
  controlBorder: '#778C98',
  text: '#10202E',
  secondaryText: '#4A5D6C',
  brand: '#C2410C',
  onBrand: '#FFFFFF',
  success: '#15773A',
  warning: '#9A5B06',
  danger: '#B91C3C',
  backdrop: '#10202E73',
  swim: '#0369A1',
  bike: '#9A5B06',
  run: '#15773A',
  strength: '#6D28D9',
  dryland: '#0F766E',
  brick: '#BE185D',
  picture: LIGHT_PICTURE_COLORS,
});

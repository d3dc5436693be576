// Each weight and icon set is imported by its own path, so that only these files ship.
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import SportIcons from './SportIcons.js';

export const FONT_ASSETS = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  Barlow_700Bold,
  ...Ionicons.font,
  ...SportIcons.font,
};

// Stand-ins for the phone features that a browser lacks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureRef } from 'react-native-view-shot';

import BrowserDatePicker from './BrowserDatePicker.js';

const SECURE_KEY_PREFIX = 'secure-store:';

async function downloadView(viewRef) {
  const link = document.createElement('a');
  link.href = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
  link.download = 'tercet.png';
  link.click();
}

export const PREVIEW_SERVICES = {
  DatePicker: BrowserDatePicker,
  secureStore: {
    getItemAsync: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
    setItemAsync: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
    deleteItemAsync: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  shareView: downloadView,
};

// Stand-ins for the phone features that a browser lacks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop.js';
import { captureRef } from 'react-native-view-shot';

import BrowserDatePicker from './BrowserDatePicker.js';

const SECURE_KEY_PREFIX = 'secure-store:';

function downloadFile(fileName, dataUrl) {
  const link = document.createElement('a');
  link.href = dataUrl;
  link.download = fileName;
  link.click();
}

async function downloadView(viewRef) {
  downloadFile('tercet.png', await captureRef(viewRef, { format: 'png', result: 'data-uri' }));
}

async function downloadCsv(fileName, csvText) {
  downloadFile(fileName, `data:text/csv,${encodeURIComponent(csvText)}`);
}

export const PREVIEW_SERVICES = {
  DatePicker: BrowserDatePicker,
  secureStore: {
    getItemAsync: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
    setItemAsync: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
    deleteItemAsync: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  shareView: downloadView,
  keepScreenAwake: () => noop,
  shareCsv: downloadCsv,
};

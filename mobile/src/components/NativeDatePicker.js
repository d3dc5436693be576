import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { convertLocalTimeToInstant, getLocalDate } from '@tercet/engine';
import min from 'lodash/min.js';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { usePalette } from '../theme/index.js';
import Button from './Button.js';

function createPickerValue(date, time) {
  return new Date(convertLocalTimeToInstant(`${date}T${time}`));
}

/**
 * A button that opens the platform's calendar: a dialog on Android, inline on iOS. `onExpand` is
 * called once the inline calendar has its height.
 */
const NativeDatePicker = ({ label, date, minDate, maxDate, onChange, onExpand }) => {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText = moment(date).format('dddd D MMMM YYYY');
  const pickerProps = {
    mode: 'date',
    // Noon exists on every local date; daylight saving time can skip midnight.
    value: createPickerValue(date, '12:00'),
    // The native picker crashes when minimumDate is after maximumDate.
    minimumDate: minDate && createPickerValue(min([minDate, maxDate]), '12:00'),
    maximumDate: maxDate && createPickerValue(maxDate, '23:59'),
    onValueChange: (_event, selectedInstant) => onChange(getLocalDate(selectedInstant)),
  };

  function openCalendar() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={dateText}
        aria-label={`${label}: ${dateText}`}
        onPress={openCalendar}
      />
      {isExpanded && (
        <View onLayout={onExpand}>
          <DateTimePicker display="inline" accentColor={palette.brand} {...pickerProps} />
        </View>
      )}
    </>
  );
};

export default NativeDatePicker;

import { FONT_FAMILIES, RADII, SPACING, usePalette } from '@tercet/mobile/src/theme/index.js';
import { useColorScheme } from 'react-native';

/** Stands in for NativeDatePicker with the browser's date input. */
const BrowserDatePicker = ({ label, date, minDate, maxDate, onChange }) => {
  const palette = usePalette();
  const style = {
    padding: SPACING.md,
    color: palette.text,
    colorScheme: useColorScheme(),
    font: `17px ${FONT_FAMILIES.regular}`,
    background: palette.surface,
    border: `1px solid ${palette.controlBorder}`,
    borderRadius: RADII.control,
  };
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      min={minDate}
      max={maxDate}
      style={style}
      onChange={(event) => onChange(event.target.value || date)}
    />
  );
};

export default BrowserDatePicker;

import { WEEKDAY_NAMES } from '@tercet/engine';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import ChipGrid from '../../components/ChipGrid.js';
import Field from '../../components/Field.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/index.js';
import { formatDayLimit } from './calendarTexts.js';
import Stepper from './Stepper.js';
import { WEEKDAYS, WORKING_WEEKDAYS } from './weekdays.js';

// null, no limit, follows the last step.
const STEPS_MIN = [0, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300];

const WORKING_DAY_OPTIONS = [30, 45, 60, 90, null].map((value) => ({
  value,
  label: formatDayLimit(value),
}));

/** `maxMinutesByWeekday`: one row of chips that sets Monday to Friday, and a stepper for each day. */
const DayMinutesField = ({ control, restDay }) => {
  const { value: limits, onChange } = useController({
    control,
    name: 'maxMinutesByWeekday',
    rules: { deps: 'longDay' },
  }).field;

  function setLimit(weekdays, maxMinutes) {
    onChange(limits.map((limit, weekday) => (weekdays.includes(weekday) ? maxMinutes : limit)));
  }

  function isWorkingDayLimit(maxMinutes) {
    return WORKING_WEEKDAYS.every(
      (weekday) => weekday === restDay || limits[weekday] === maxMinutes,
    );
  }

  function renderStepper(weekday) {
    const dayName = WEEKDAY_NAMES[weekday];
    const text = formatDayLimit(limits[weekday]);
    const maxMinutes = limits[weekday] ?? Infinity;
    return (
      <Stepper
        text={text}
        textVariant="strong"
        valueLabel={`${dayName}: ${text}`}
        style={styles.control}
        decrease={{
          label: `Less time on ${dayName}`,
          disabled: maxMinutes === 0,
          onPress: () =>
            setLimit(
              [weekday],
              STEPS_MIN.findLast((step) => step < maxMinutes),
            ),
        }}
        increase={{
          label: `More time on ${dayName}`,
          disabled: maxMinutes === Infinity,
          onPress: () => setLimit([weekday], STEPS_MIN.find((step) => step > maxMinutes) ?? null),
        }}
      />
    );
  }

  return (
    <>
      <Field label="Time on weekdays" hint="The most you can train in a day, Monday to Friday.">
        <ChipGrid
          label="Time on weekdays"
          options={WORKING_DAY_OPTIONS}
          columnCount={WORKING_DAY_OPTIONS.length}
          isSelected={isWorkingDayLimit}
          onSelect={(maxMinutes) => setLimit(WORKING_WEEKDAYS, maxMinutes)}
        />
      </Field>
      <Field label="Day by day">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.row}>
            <AppText>{WEEKDAY_NAMES[weekday]}</AppText>
            {weekday === restDay ? (
              <AppText color="secondaryText" style={[styles.control, styles.restDay]}>
                Rest day
              </AppText>
            ) : (
              renderStepper(weekday)
            )}
          </View>
        ))}
      </Field>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
  },
  control: { minWidth: '60%' },
  restDay: { textAlign: 'center' },
});

export default DayMinutesField;

import { LIMITS } from '@tercet/engine';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Field from '../../components/Field.js';
import IconButton from '../../components/IconButton.js';
import { RADII, useStyles } from '../../theme/index.js';

const { min, max } = LIMITS.sessionsPerWeek;

/** A stepper for `sessionsPerWeek`. */
const SessionCountField = ({ control }) => {
  const styles = useStyles(createStyles);
  const { field } = useController({ control, name: 'sessionsPerWeek' });
  return (
    <Field label="Sessions per week" hint="With seven or more, some days have two.">
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Fewer sessions"
          disabled={field.value <= min}
          isRepeatable
          style={styles.button}
          onPress={() => field.onChange(field.value - 1)}
        />
        <AppText
          variant="heading"
          accessibilityLiveRegion="polite"
          aria-label={`${field.value} sessions a week`}
        >
          {field.value}
        </AppText>
        <IconButton
          icon="add"
          label="More sessions"
          disabled={field.value >= max}
          isRepeatable
          style={styles.button}
          onPress={() => field.onChange(field.value + 1)}
        />
      </View>
    </Field>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: palette.surface,
      borderColor: palette.controlBorder,
      borderRadius: RADII.control,
      borderWidth: 1,
    },
    button: { flex: 1 },
  });

export default SessionCountField;

import { formatDuration } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import BottomSheet from '../../components/BottomSheet.js';
import Chip from '../../components/Chip.js';
import { useCommand } from '../../hooks/useCommand.js';
import { RADII, SPACING } from '../../theme/index.js';
import { formatWeekdayDate } from '../../utils/format.js';

/** A sheet that limits `date` to one of `choicesMin`. */
const DayLimitScreen = ({ navigation, route }) => {
  const { date, choicesMin } = route.params;
  const { runCommand, errorMessage } = useCommand();

  function limitDay(maxMinutes) {
    const input = { date, maxMinutes, isRemainingTime: true };
    if (runCommand('limitDayMinutes', input)) navigation.goBack();
  }

  const header = (
    <>
      <AppText variant="label" color="brand">
        {formatWeekdayDate(date)}
      </AppText>
      <AppText variant="heading" role="heading">
        I only have…
      </AppText>
    </>
  );

  return (
    <BottomSheet
      header={header}
      footer={errorMessage && <Banner tone="error" message={errorMessage} />}
      onClose={navigation.goBack}
    >
      <View style={styles.choices}>
        {choicesMin.map((choiceMin) => (
          <Chip
            key={choiceMin}
            label={formatDuration(choiceMin)}
            style={styles.choice}
            onPress={() => limitDay(choiceMin)}
          />
        ))}
      </View>
      <AppText color="secondaryText">
        Easy minutes go before the main set. If two sessions don’t fit, the more important one
        stays.
      </AppText>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '30%',
    maxWidth: '32%',
    paddingHorizontal: 0,
    borderRadius: RADII.control,
  },
});

export default DayLimitScreen;

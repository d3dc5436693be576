import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '../theme/index.js';
import ListRow from './ListRow.js';
import Touchable from './Touchable.js';

/** A ListRow that is one switch: the whole row is the touch target. */
const SwitchRow = ({ title, detail, leading, value, onChange }) => {
  const palette = usePalette();
  const indicator = (
    <View style={styles.indicator} aria-hidden>
      <Switch
        value={value}
        thumbColor="white"
        ios_backgroundColor={palette.controlBorder}
        trackColor={{ true: palette.brand, false: palette.controlBorder }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
    >
      <ListRow title={title} detail={detail} leading={leading} trailing={indicator} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;

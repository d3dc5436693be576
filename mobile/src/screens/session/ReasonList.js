import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import { SPACING } from '../../theme/index.js';

/** Why a session differs from the plan. With `onUndo`, each of the athlete's changes has Undo. */
const ReasonList = ({ reasons, onUndo }) => {
  if (reasons.length === 0) return null;
  return (
    <ListCard>
      {reasons.map(({ text, adjustmentId }) => (
        <View key={text} style={styles.row}>
          <Icon name="information-circle-outline" />
          <AppText style={styles.text}>{text}</AppText>
          {adjustmentId && onUndo && (
            <Button
              variant="text"
              label="Undo"
              accessibilityHint={text}
              onPress={() => onUndo(adjustmentId)}
            />
          )}
        </View>
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, paddingVertical: SPACING.md },
});

export default ReasonList;

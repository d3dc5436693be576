import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useToday } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import { describeInterruption } from './describeInterruption.js';

/** An injury or a period, with Edit and Delete. `onDeleted` receives its description. */
const InterruptionCard = ({ interruption, onDeleted }) => {
  const navigation = useNavigation();
  const { runCommand, errorMessage } = useCommand();
  const description = describeInterruption(interruption, useToday());
  const { title, detail, sport, icon, note, effect, action } = description;

  function deleteInterruption() {
    if (runCommand(...description.deleteCommand)) onDeleted(description);
  }

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="create-outline"
        label={`Edit ${title}, ${detail}`}
        color="secondaryText"
        onPress={() => navigation.navigate(...description.route)}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${title}, ${detail}`}
        color="secondaryText"
        onPress={deleteInterruption}
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        detail={detail}
        leading={sport ? <SportIcon sport={sport} size={32} /> : <Icon name={icon} size={32} />}
        trailing={buttons}
      />
      {Boolean(note || action || errorMessage) && (
        <View style={styles.details}>
          {Boolean(note) && <AppText>{note}</AppText>}
          {effect && <AppText color="secondaryText">{effect}</AppText>}
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          {action && (
            <Button
              variant="secondary"
              label={action.label}
              accessibilityHint={title}
              onPress={() => runCommand(...action.command)}
            />
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  buttons: { flexDirection: 'row', marginRight: -SPACING.md },
  details: { gap: SPACING.sm, paddingBottom: SPACING.lg },
});

export default InterruptionCard;

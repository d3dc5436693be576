import { formatDayMonth } from '@tercet/engine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import { SPACING } from '../../theme/index.js';
import { useCommand } from '../../hooks/useCommand.js';
import { SEVERITY_EFFECTS, SEVERITY_LABELS } from './severities.js';

const RESOLVED_TEXT =
  'This sport is back from today. After a week or more without it, it starts gently.';

/** An active injury with its effect on the plan, or one resolved today with Undo. */
const InjuryCard = ({ injury }) => {
  const { runCommand } = useCommand();
  const [isDeleting, setIsDeleting] = useState(false);
  const input = { injuryId: injury.id };
  const title = `${SEVERITY_LABELS[injury.severity]} ${injury.sport} niggle`;

  // Undo is not at the position of Resolved, so that a double tap does not reopen the injury.
  const trailingButton = injury.resolvedDate ? (
    <Button variant="text" label="Undo" onPress={() => runCommand('reopenInjury', input)} />
  ) : (
    <IconButton
      icon="trash-outline"
      label={`Delete ${title}`}
      color="secondaryText"
      onPress={() => setIsDeleting(true)}
    />
  );

  return (
    <Card style={styles.card}>
      <View>
        <ListRow
          title={title}
          detail={
            injury.resolvedDate ? 'Resolved today' : `Since ${formatDayMonth(injury.startDate)}`
          }
          leading={<SportIcon sport={injury.sport} />}
          trailing={trailingButton}
        />
        {Boolean(injury.note) && <AppText>{injury.note}</AppText>}
        <AppText color="secondaryText">
          {injury.resolvedDate ? RESOLVED_TEXT : SEVERITY_EFFECTS[injury.severity]}
        </AppText>
      </View>
      {!injury.resolvedDate && (
        <Button
          variant="secondary"
          icon="checkmark"
          label="Resolved"
          onPress={() => runCommand('resolveInjury', input)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          title="Delete this niggle?"
          message="Your plan goes back to how it was without it. If it has healed, choose Resolved instead, so that you ease back in."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runCommand('deleteInjury', input)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
});

export default InjuryCard;

import { describeProposal } from '@tercet/engine';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useTrainingQuery } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import { getChangeWarningMessage } from '../../utils/changeWarningMessages.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import SessionChange from './SessionChange.js';
import UndoButton from './UndoButton.js';

const HEADINGS = {
  pending: { text: 'Proposed change', color: 'brand' },
  applied: { text: 'Applied', color: 'success' },
  cancelled: { text: 'Cancelled', color: 'secondaryText' },
  undone: { text: 'Undone', color: 'secondaryText' },
  superseded: { text: 'No longer applies', color: 'secondaryText' },
  expired: { text: 'Expired at midnight', color: 'secondaryText' },
};

/** The changes of a proposal, with Confirm and Cancel while it is pending and Undo afterwards. */
const ProposalCard = ({ proposal }) => {
  const { status, canUndo, changes, warnings, refusals } = useTrainingQuery(
    useCallback((training, context) => describeProposal(training, proposal, context), [proposal]),
  );
  const { runCommand, errorMessage } = useCommand();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const input = { proposalId: proposal.id };

  return (
    <Card style={styles.card}>
      <View>
        <AppText
          variant="label"
          color={HEADINGS[status].color}
          role="heading"
          accessibilityLiveRegion="polite"
        >
          {HEADINGS[status].text}
        </AppText>
        {changes.map(({ sessionId, session, actions }) => (
          <SessionChange key={sessionId} session={session} actions={actions} />
        ))}
      </View>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {status === 'pending' && (
        <>
          {refusals.map(({ session, error }) => (
            <Banner
              key={session.id}
              message={`${session.title} stays as it is. ${getCommandErrorMessage(error)}`}
            />
          ))}
          {warnings.length > 0 && (
            <Banner tone="warning" message={warnings.map(getChangeWarningMessage).join('\n\n')} />
          )}
          {isConfirmed && (
            <Banner
              tone="warning"
              message="Your plan has changed since you asked, so nothing was applied. Check this new version."
            />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label="Cancel"
              onPress={() => runCommand('cancelProposal', input)}
            />
            <Button
              label="Confirm"
              onPress={() => setIsConfirmed(runCommand('applyProposal', input))}
            />
          </ButtonRow>
        </>
      )}
      {canUndo && <UndoButton proposalId={proposal.id} label="Undo" style={styles.undo} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderBottomLeftRadius: SPACING.xs },
  // Away from Confirm's position, so that a double tap does not undo the change.
  undo: { alignSelf: 'flex-start' },
});

export default ProposalCard;

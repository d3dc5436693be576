import { describeProposal } from '@tercet/engine';

import { useToday, useTraining } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import ChatBubble from './ChatBubble.js';
import UndoButton from './UndoButton.js';

const OUTCOMES_BY_STATUS = {
  pending: 'is still waiting for you to confirm it.',
  cancelled: 'is cancelled. It didn’t change your plan.',
  expired: 'has expired. It didn’t change your plan.',
  applied: 'can’t be undone, because its sessions are done or in the past.',
  undone: 'is undone.',
  superseded: 'no longer applies, so there’s nothing to undo.',
};

/** The answer to "undo" or "cancel that". It follows the current status of `proposal`. */
const UndoReply = ({ proposal }) => {
  const training = useTraining();
  const today = useToday();
  if (!proposal) {
    return (
      <ChatBubble text="I haven’t proposed anything yet. To undo another change, open its session." />
    );
  }
  const { status, canUndo, undoError } = describeProposal(training, proposal, { today });
  if (undoError) return <ChatBubble text={getCommandErrorMessage(undoError)} />;
  const quotedText = `“${proposal.requestText}”`;
  if (!canUndo) return <ChatBubble text={`${quotedText} ${OUTCOMES_BY_STATUS[status]}`} />;
  return (
    <ChatBubble text={`Undo ${quotedText}?`}>
      <UndoButton proposalId={proposal.id} label="Yes, undo it" />
    </ChatBubble>
  );
};

export default UndoReply;

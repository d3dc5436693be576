import { interpretMessage, MAX_REQUEST_TEXT_LENGTH } from '@tercet/engine';
import truncate from 'lodash/truncate.js';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner.js';
import { useToday } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import ChatBubble from './ChatBubble.js';
import ProposalCard from './ProposalCard.js';
import Reply from './Reply.js';
import { MEDICAL_ADVICE } from './replyTexts.js';
import UndoReply from './UndoReply.js';

/** One message of the athlete and the coach's answer. `lastProposal` is the one before it. */
const Exchange = ({ exchange, lastProposal, onSend }) => {
  const { requestText, date, proposal } = exchange;
  const isToday = useToday() === date;
  // An earlier day's proposal has only its card.
  const hasReply = isToday || !proposal;
  const interpretation = useMemo(
    () => (hasReply ? interpretMessage(requestText, { today: date }) : null),
    [hasReply, requestText, date],
  );

  return (
    <View style={styles.exchange}>
      <ChatBubble text={truncate(requestText, { length: MAX_REQUEST_TEXT_LENGTH })} isFromAthlete />
      {interpretation?.type === 'medical' && <Banner tone="error" {...MEDICAL_ADVICE} />}
      {interpretation?.isUndo && <UndoReply proposal={lastProposal} />}
      {proposal && <ProposalCard proposal={proposal} />}
      {interpretation && (
        <Reply
          exchange={exchange}
          interpretation={interpretation}
          // A button's "today" would mean another date after midnight.
          hasButtons={isToday}
          onSend={onSend}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  exchange: { gap: SPACING.sm },
});

export default Exchange;

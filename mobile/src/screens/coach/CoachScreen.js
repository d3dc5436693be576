import { listProposals, MAX_REQUEST_TEXT_LENGTH } from '@tercet/engine';
import sortBy from 'lodash/sortBy.js';
import truncate from 'lodash/truncate.js';
import { useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import ScreenFrame from '../../components/ScreenFrame.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useActions, useTrainingQuery } from '../../store/hooks.js';
import { SCROLL_CONTENT_STYLE, SPACING } from '../../theme/index.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import ChatBubble from './ChatBubble.js';
import CoachIntroduction from './CoachIntroduction.js';
import Composer from './Composer.js';
import ProposalCard from './ProposalCard.js';
import { SUPPORTED_REQUESTS_TEXT } from './supportedRequests.js';

function getRefusalText(error, requestText) {
  if (error.code !== 'unsupportedRequest') return getCommandErrorMessage(error);
  const cause =
    requestText.length > MAX_REQUEST_TEXT_LENGTH
      ? `I can only read ${MAX_REQUEST_TEXT_LENGTH} characters at a time.`
      : 'I haven’t changed anything.';
  return `${cause} Here’s what you can ask:\n\n${SUPPORTED_REQUESTS_TEXT}\n\nYou can name a sport or another day too.`;
}

function renderExchange({ item: exchange }) {
  return (
    <View style={styles.exchange}>
      <ChatBubble
        text={truncate(exchange.requestText, { length: MAX_REQUEST_TEXT_LENGTH })}
        isFromAthlete
      />
      {exchange.refusalText ? (
        <ChatBubble text={exchange.refusalText} />
      ) : (
        <ProposalCard proposal={exchange} />
      )}
    </View>
  );
}

/** The chat with the coach. Proposals are stored; a refused request lasts until the app closes. */
const CoachScreen = () => {
  const actions = useActions();
  const proposals = useTrainingQuery(listProposals);
  const [refusals, setRefusals] = useState([]);
  const listRef = useRef(null);
  const exchanges = sortBy([...proposals, ...refusals], 'createdAt').reverse();
  const hasExchanges = exchanges.length > 0;

  function sendRequest(requestText) {
    try {
      actions.createProposal({ requestText });
    } catch (error) {
      const { now: createdAt, createId } = actions.getContext();
      const refusalText = getRefusalText(error, requestText);
      setRefusals([...refusals, { id: createId(), createdAt, requestText, refusalText }]);
    }
    // On a small phone, a proposal does not fit above the keyboard.
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <ScreenFrame>
      <ScreenHeader title="Coach" />
      {hasExchanges ? (
        <FlatList
          ref={listRef}
          inverted
          data={exchanges}
          renderItem={renderExchange}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCROLL_CONTENT_STYLE}
        />
      ) : (
        <CoachIntroduction onSend={sendRequest} />
      )}
      <Composer hasSuggestions={hasExchanges} onSend={sendRequest} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  exchange: { gap: SPACING.sm },
});

export default CoachScreen;

import { interpretMessage, listProposals } from '@tercet/engine';
import sortBy from 'lodash/sortBy.js';
import { useRef, useState } from 'react';
import { FlatList, Keyboard } from 'react-native';

import ScreenFrame from '../../components/ScreenFrame.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useActions, useTrainingQuery } from '../../store/hooks.js';
import { SCROLL_CONTENT_STYLE } from '../../theme/index.js';
import CoachIntroduction from './CoachIntroduction.js';
import Composer from './Composer.js';
import Exchange from './Exchange.js';

function createProposalExchange(proposal, index, proposals) {
  const { id, createdAt, date, requestText } = proposal;
  return { id, createdAt, date, requestText, proposal, lastProposalId: proposals[index - 1]?.id };
}

/** The chat with the coach. Proposals are stored; other exchanges last until the app closes. */
const CoachScreen = () => {
  const actions = useActions();
  const proposals = useTrainingQuery(listProposals);
  const [unstoredExchanges, setUnstoredExchanges] = useState([]);
  const [hasUrgentSymptom, setHasUrgentSymptom] = useState(false);
  const listRef = useRef(null);
  const exchanges = sortBy(
    [...proposals.map(createProposalExchange), ...unstoredExchanges],
    'createdAt',
  ).reverse();
  const hasExchanges = exchanges.length > 0;

  function addUnstoredExchange(requestText, error) {
    const { now: createdAt, today: date, createId } = actions.getContext();
    const lastProposalId = proposals.at(-1)?.id;
    const exchange = { id: createId(), createdAt, date, requestText, error, lastProposalId };
    setUnstoredExchanges([...unstoredExchanges, exchange]);
  }

  function sendMessage(requestText) {
    const { type, request, isUndo } = interpretMessage(requestText, actions.getContext());
    setHasUrgentSymptom(type === 'medical');
    if (isUndo && proposals.length > 0) actions.cancelProposal({ proposalId: proposals.at(-1).id });
    try {
      if (request) actions.createProposal({ requestText });
      else addUnstoredExchange(requestText);
    } catch (error) {
      addUnstoredExchange(requestText, error);
    }
    // On a small phone, a proposal does not fit above the keyboard.
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderExchange({ item: exchange }) {
    const lastProposal = proposals.find(({ id }) => id === exchange.lastProposalId);
    return <Exchange exchange={exchange} lastProposal={lastProposal} onSend={sendMessage} />;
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
        <CoachIntroduction onSend={sendMessage} />
      )}
      <Composer hasSuggestions={hasExchanges && !hasUrgentSymptom} onSend={sendMessage} />
    </ScreenFrame>
  );
};

export default CoachScreen;

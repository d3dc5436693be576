import { useNavigation } from '@react-navigation/native';
import { getNotices } from '@tercet/engine';
import { useState } from 'react';

import Banner from '../../components/Banner.js';
import { useCommand } from '../../hooks/useCommand.js';
import {
  useActions,
  useAppStore,
  useToday,
  useTrainingQuery,
  useUnits,
} from '../../store/hooks.js';
import { describeNotice } from './describeNotice.js';
import UnloggedQuestion from './UnloggedQuestion.js';

/** Returns the notices without replanOffered while its cause may be unlogged sessions. */
function listRelevantNotices(training, context) {
  const notices = getNotices(training, context);
  const hasQuestion = notices.some(({ type }) => type === 'unloggedSessions');
  return notices.filter(({ type }) => !hasQuestion || type !== 'replanOffered');
}

/** The question about unlogged sessions, and a banner for each other notice until it is dismissed. */
const Notices = () => {
  const navigation = useNavigation();
  const actions = useActions();
  const today = useToday();
  const units = useUnits();
  const { runCommand, errorMessage } = useCommand();
  const [confirmation, setConfirmation] = useState(null);
  const dismissedIds = useAppStore((state) => state.settings.dismissedNoticeIds);
  const notices = useTrainingQuery(listRelevantNotices).filter(
    ({ id }) => !dismissedIds.includes(id),
  );

  function acceptOffer(offer) {
    if (offer.routeName) navigation.navigate(offer.routeName, offer.params);
    else if (runCommand(offer.commandName, offer.input)) setConfirmation(offer.confirmation);
  }

  function renderNotice(notice) {
    if (notice.type === 'unloggedSessions') {
      return <UnloggedQuestion key={notice.id} sessions={notice.sessions} />;
    }
    const { dismissLabel, offer, ...bannerProps } = describeNotice(notice, { today, units });
    const choices = [{ label: dismissLabel, onPress: () => actions.dismissNotice(notice.id) }];
    if (offer) choices.push({ label: offer.label, onPress: () => acceptOffer(offer) });
    return <Banner key={notice.id} actions={choices} {...bannerProps} />;
  }

  return (
    <>
      {confirmation && (
        <Banner
          tone="success"
          message={confirmation}
          actions={[{ label: 'Got it', onPress: () => setConfirmation(null) }]}
        />
      )}
      {notices.map(renderNotice)}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </>
  );
};

export default Notices;

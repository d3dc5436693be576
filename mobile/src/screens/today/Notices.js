import { useNavigation } from '@react-navigation/native';
import { getNotices } from '@tercet/engine';

import Banner from '../../components/Banner.js';
import { useActions, useAppStore, useTrainingQuery } from '../../store/hooks.js';
import { useCommand } from '../../utils/useCommand.js';
import { describeNotice } from './describeNotice.js';

/** A banner for each notice that the athlete has not dismissed. */
const Notices = () => {
  const navigation = useNavigation();
  const actions = useActions();
  const { runCommand, errorMessage } = useCommand();
  const dismissedIds = useAppStore((state) => state.settings.dismissedNoticeIds);
  const notices = useTrainingQuery(getNotices).filter(({ id }) => !dismissedIds.includes(id));

  function acceptOffer({ commandName, input, routeName, params }) {
    if (commandName) runCommand(commandName, input);
    else navigation.navigate(routeName, params);
  }

  function renderNotice(notice) {
    const { dismissLabel, offer, ...bannerProps } = describeNotice(notice);
    const choices = [{ label: dismissLabel, onPress: () => actions.dismissNotice(notice.id) }];
    if (offer) choices.push({ label: offer.label, onPress: () => acceptOffer(offer) });
    return <Banner key={notice.id} actions={choices} {...bannerProps} />;
  }

  return (
    <>
      {notices.map(renderNotice)}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </>
  );
};

export default Notices;

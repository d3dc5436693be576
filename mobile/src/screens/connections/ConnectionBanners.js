import { useNavigation } from '@react-navigation/native';

import Banner from '../../components/Banner.js';
import { useActions, useAppStore, useServices } from '../../store/hooks.js';
import { listConnectionProblems } from './listConnectionProblems.js';

/** A banner for each connection that has stopped working, until the athlete dismisses it. */
const ConnectionBanners = () => {
  const navigation = useNavigation();
  const { dismissNotice } = useActions();
  const { healthSource } = useServices();
  const settings = useAppStore((state) => state.settings);
  return listConnectionProblems(settings, healthSource.name)
    .filter(({ id }) => !settings.dismissedNoticeIds.includes(id))
    .map(({ id, routeName, title, message }) => (
      <Banner
        key={id}
        tone="warning"
        title={title}
        message={message}
        actions={[
          { label: 'Dismiss', onPress: () => dismissNotice(id) },
          { label: 'Check connection', onPress: () => navigation.navigate(routeName) },
        ]}
      />
    ));
};

export default ConnectionBanners;

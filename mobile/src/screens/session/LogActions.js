import { excludeReplacedCopies, formatDuration, getActivityDurationSec } from '@tercet/engine';
import uniqBy from 'lodash/uniqBy.js';
import { useState } from 'react';

import Banner from '../../components/Banner.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { useServices } from '../../store/hooks.js';
import { getStravaActivityUrl, listStravaActivities } from '../../utils/activitySources.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useRequest } from '../../hooks/useRequest.js';

function createUnlinkDialog(activity) {
  return {
    title: 'Unlink this recording?',
    message: 'It becomes an unplanned workout, and won’t be matched again.',
    confirmLabel: 'Unlink',
    commandName: 'unlinkActivity',
    input: { activityId: activity.id },
  };
}

function createDeleteDialog(log) {
  const effects = [
    log.sessionId ? 'The session will no longer be done.' : 'It will no longer count as training.',
    log.activities.length > 0 && 'Its recording won’t be imported again.',
  ];
  return {
    title: 'Delete this log?',
    message: effects.filter(Boolean).join(' '),
    confirmLabel: 'Delete',
    isDestructive: true,
    commandName: 'deleteLog',
    input: { logId: log.id },
  };
}

/** Returns one activity for each recording that was matched to a session or to a manual log. */
function listMatchedActivities({ sessionId, source, activities }) {
  return sessionId || source === 'manual' ? uniqBy(excludeReplacedCopies(activities), 'sport') : [];
}

/** View on Strava, Unlink and Delete for a resolved log. The last two need a confirmation. */
const LogActions = ({ log, onDeleted }) => {
  const { runCommand, errorMessage } = useCommand();
  const urlRequest = useRequest(useServices().openUrl);
  const [dialog, setDialog] = useState(null);
  const stravaActivities = listStravaActivities(log);

  function getLegLabel({ sport }) {
    return log.sport === 'brick' ? SPORT_LABELS[sport] : undefined;
  }

  function getStravaDetail(activity) {
    if (stravaActivities.length === 1) return getLegLabel(activity);
    return `${SPORT_LABELS[activity.sport]}, ${formatDuration(getActivityDurationSec(activity) / 60)}`;
  }

  function confirmDialog() {
    setDialog(null);
    const isAccepted = runCommand(dialog.commandName, dialog.input);
    if (isAccepted && dialog.commandName === 'deleteLog') onDeleted?.();
  }

  return (
    <>
      <ListCard>
        {stravaActivities.map((activity) => (
          <ListRow
            key={activity.id}
            title="View on Strava"
            detail={getStravaDetail(activity)}
            leading={<Icon name="open-outline" />}
            role="link"
            onPress={() => urlRequest.sendRequest(getStravaActivityUrl(activity))}
          />
        ))}
        {listMatchedActivities(log).map((activity) => (
          <ListRow
            key={activity.id}
            title="Unlink a wrong match"
            detail={getLegLabel(activity)}
            leading={<Icon name="unlink-outline" />}
            onPress={() => setDialog(createUnlinkDialog(activity))}
          />
        ))}
        <ListRow
          title="Delete log"
          leading={<Icon name="trash-outline" color="danger" />}
          onPress={() => setDialog(createDeleteDialog(log))}
        />
      </ListCard>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {urlRequest.errorMessage && <Banner tone="error" message="Strava couldn’t be opened." />}
      {dialog && (
        <ConfirmDialog {...dialog} onConfirm={confirmDialog} onCancel={() => setDialog(null)} />
      )}
    </>
  );
};

export default LogActions;

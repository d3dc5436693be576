import { formatShortDate } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useToday, useUnits } from '../../store/hooks.js';
import { formatActualMetrics } from '../../utils/sessionSummary.js';
import { describeUnplannedLog } from './describeLinkOffer.js';

/** Offers to complete the session `sessionId` with one of the unplanned `logs`. */
const LinkableLogs = ({ logs, sessionId }) => {
  const { runCommand, errorMessage } = useCommand();
  const today = useToday();
  const units = useUnits();
  return (
    <>
      <AppText variant="heading" role="heading">
        Is it already in Tercet?
      </AppText>
      <AppText color="secondaryText">
        Choose the workout that was this session, and it will count once.
      </AppText>
      <ListCard>
        {logs.map((log) => (
          <ListRow
            key={log.id}
            title={`Use ${describeUnplannedLog(log, today)}`}
            detail={`${formatShortDate(log.date)} · ${formatActualMetrics(log, units)}`}
            leading={<SportIcon sport={log.sport} />}
            onPress={() => runCommand('linkLog', { logId: log.id, sessionId })}
          />
        ))}
      </ListCard>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </>
  );
};

export default LinkableLogs;

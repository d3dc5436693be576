import { listMoveDates, listSessions } from '@tercet/engine';
import groupBy from 'lodash/groupBy.js';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import BottomSheet from '../../components/BottomSheet.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SummaryHeading from '../../components/SummaryHeading.js';
import { useCheckedCommand } from '../../hooks/useCheckedCommand.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useToday, useTraining, useUnits } from '../../store/hooks.js';
import { formatWeekdayDate } from '../../utils/format.js';
import { summarizeSession } from '../../utils/sessionSummary.js';

function describeMove(swappedSession, daySessions = []) {
  if (swappedSession) return `Swaps with ${swappedSession.title}`;
  if (daySessions.length === 0) return 'Nothing else that day';
  return `Joins ${daySessions[0].title}`;
}

function listMoveOptions(training, sessionId, today) {
  const moves = listMoveDates(training, { sessionId }, { today });
  if (moves.length === 0) return [];
  const range = { fromDate: moves[0].date, toDate: moves.at(-1).date };
  const sessions = listSessions(training, range, { today }).filter(
    ({ status }) => status !== 'skipped',
  );
  const sessionsByDate = groupBy(sessions, 'date');
  return moves.map(({ date, swappedSession }) => ({
    date,
    title: date === today ? 'Today' : formatWeekdayDate(date),
    detail: describeMove(swappedSession, sessionsByDate[date]),
  }));
}

/** The days that a session can move to. Choosing one moves it, after any warnings. */
const MoveDateSheet = ({ session, onClose }) => {
  const { runCommand, confirmation, errorMessage } = useCheckedCommand(onClose);
  const options = listMoveOptions(useTraining(), session.id, useToday());
  const units = useUnits();
  useHardwareBack(onClose);

  function moveSession(date) {
    runCommand('moveSession', { sessionId: session.id, date });
  }

  return (
    <BottomSheet
      header={<SummaryHeading summary={summarizeSession(session, units)} isDateShown />}
      footer={errorMessage && <Banner tone="error" message={errorMessage} />}
      onClose={onClose}
    >
      <AppText variant="title" role="heading">
        Move it to which day?
      </AppText>
      {options.length > 0 ? (
        <ListCard>
          {options.map(({ date, title, detail }) => (
            <ListRow key={date} title={title} detail={detail} onPress={() => moveSession(date)} />
          ))}
        </ListCard>
      ) : (
        <Banner message="No day is open. A session can move up to seven days from its planned day, and not into the past." />
      )}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </BottomSheet>
  );
};

export default MoveDateSheet;

import { useTraining, useUnits } from '../../store/hooks.js';
import { listSummaries } from '../../utils/sessionSummary.js';
import DayLimitButton from './DayLimitButton.js';
import DayOffCard from './DayOffCard.js';
import MovedSessions from './MovedSessions.js';
import RaceDayCard from './RaceDayCard.js';
import SessionCard from './SessionCard.js';
import TimeOffCard from './TimeOffCard.js';

/** What a `day` of getDay holds: its race, its workouts or why it has none, and its time limit. */
const DayWorkouts = ({ day }) => {
  const { plan } = useTraining();
  const units = useUnits();
  const { date, dayType, unplannedLogs } = day;
  return (
    <>
      {dayType === 'race' && <RaceDayCard race={day.week.race} logs={unplannedLogs} />}
      {dayType === 'timeOff' && <TimeOffCard date={date} />}
      {unplannedLogs.length === 0 && <DayOffCard dayType={dayType} />}
      {listSummaries(day, plan, units).map((summary) => (
        <SessionCard key={summary.id} summary={summary} />
      ))}
      <MovedSessions sessions={day.movedSessions} />
      <DayLimitButton date={date} limit={day.limit} />
    </>
  );
};

export default DayWorkouts;

import { useUnits } from '../../store/hooks.js';
import { listSummaries } from '../../utils/sessionSummary.js';
import DayLimitButton from './DayLimitButton.js';
import DayOffCard from './DayOffCard.js';
import MovedSessions from './MovedSessions.js';
import RaceDayCard from './RaceDayCard.js';
import SessionCard from './SessionCard.js';

/** What a `day` of getDay holds: its race, its workouts or why it has none, and its time limit. */
const DayWorkouts = ({ day }) => {
  const units = useUnits();
  return (
    <>
      {day.dayType === 'race' && <RaceDayCard race={day.week.race} />}
      <DayOffCard dayType={day.dayType} />
      {listSummaries(day, units).map((summary) => (
        <SessionCard key={summary.id} summary={summary} />
      ))}
      <MovedSessions sessions={day.movedSessions} />
      <DayLimitButton date={day.date} limit={day.limit} />
    </>
  );
};

export default DayWorkouts;

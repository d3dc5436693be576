import { countDaysBetween, DAYS_PER_WEEK } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import Card from '../../components/Card.js';
import DateField from '../../components/DateField.js';
import EmptyState from '../../components/EmptyState.js';
import { useToday } from '../../store/hooks.js';
import { formatCount } from '../../utils/format.js';

/** Formats 115 as "16 weeks and 3 days", 14 as "2 weeks" and 1 as "1 day". */
function formatWeeksAndDays(dayCount) {
  const counts = { week: Math.floor(dayCount / DAYS_PER_WEEK), day: dayCount % DAYS_PER_WEEK };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' and ');
}

/** The race's `date`, from minDate to maxDate, with the weeks until it. A fitness goal has none. */
const RaceDateFields = ({ control, raceDateRange: { minDate, maxDate } }) => {
  const today = useToday();
  const [distance, date] = useWatch({ control, name: ['distance', 'date'] });
  if (distance === 'fitness') return null;

  const formatTimeUntil = (toDate) => formatWeeksAndDays(countDaysBetween(today, toDate));
  return (
    <>
      <DateField
        control={control}
        name="date"
        label="Race date"
        hint={`From ${formatTimeUntil(minDate)} to ${formatTimeUntil(maxDate)} ahead.`}
        minDate={minDate}
        maxDate={maxDate}
      />
      {date >= minDate && date <= maxDate && (
        <Card>
          <EmptyState
            icon="flag-outline"
            title={`${formatTimeUntil(date)} to go`}
            message="Your plan builds, peaks and tapers toward this day."
          />
        </Card>
      )}
    </>
  );
};

export default RaceDateFields;

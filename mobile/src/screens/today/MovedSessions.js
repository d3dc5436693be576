import { useNavigation } from '@react-navigation/native';

import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import { formatWeekdayDate } from '../../utils/format.js';

/** A row for each of the `sessions` that left a day. It opens the session's new day. */
const MovedSessions = ({ sessions }) => {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;
  return (
    <ListCard>
      {sessions.map(({ id, date, sport, title, status }) => (
        <ListRow
          key={id}
          title={`${status === 'done' ? 'Done on' : 'Moved to'} ${formatWeekdayDate(date)}`}
          detail={title}
          leading={<SportIcon sport={sport} size={38} />}
          onPress={() => navigation.navigate('Day', { date })}
        />
      ))}
    </ListCard>
  );
};

export default MovedSessions;

import { useNavigation } from '@react-navigation/native';
import { formatDayMonth, getToday, getWeekdayName } from '@tercet/engine';
import { RefreshControl } from 'react-native';

import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SignInExpiredBanner from '../../components/SignInExpiredBanner.js';
import { useActions, useTrainingQuery } from '../../store/hooks.js';
import { usePalette } from '../../theme/index.js';
import { listSummaries } from '../../utils/sessionSummary.js';
import { useRequest } from '../../hooks/useRequest.js';
import AgendaSection from './AgendaSection.js';
import DayOffCard from './DayOffCard.js';
import Notices from './Notices.js';
import RaceDayCard from './RaceDayCard.js';
import SessionCard from './SessionCard.js';
import WeekProgressCard from './WeekProgressCard.js';

/** The Today tab: the week's progress, notices, the day's sessions and the next ones. */
const TodayScreen = () => {
  const navigation = useNavigation();
  const palette = usePalette();
  const actions = useActions();
  const day = useTrainingQuery(getToday);
  const { date, week, weekCount, dayType } = day;
  const refresh = useRequest(() => Promise.all([actions.refreshActivities(), actions.syncNow()]));

  return (
    <Screen
      header={
        <ScreenHeader title="Today" overline={`${getWeekdayName(date)} ${formatDayMonth(date)}`} />
      }
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          tintColor={palette.brand}
          colors={[palette.brand]}
          progressBackgroundColor={palette.surface}
          onRefresh={refresh.sendRequest}
        />
      }
    >
      <SignInExpiredBanner />
      {week && <WeekProgressCard week={week} weekCount={weekCount} />}
      {dayType === 'race' && <RaceDayCard race={week.race} />}
      {dayType !== 'race' && dayType !== 'training' && <DayOffCard dayType={dayType} />}
      <Notices />
      {listSummaries(day).map((summary) => (
        <SessionCard key={summary.id} summary={summary} />
      ))}
      <AgendaSection title="Yesterday, not logged yet" sessions={day.unloggedYesterday} />
      <AgendaSection title="Up next" sessions={day.upNext} />
      <ListCard>
        <ListRow
          title="Log an unplanned workout"
          leading={<Icon name="add-circle-outline" color="brand" size={24} />}
          onPress={() => navigation.navigate('Log', {})}
        />
        <ListRow
          title="Injury and time off"
          leading={<Icon name="bandage-outline" color="brand" size={24} />}
          onPress={() => navigation.navigate('Injury')}
        />
      </ListCard>
    </Screen>
  );
};

export default TodayScreen;

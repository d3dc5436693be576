import { useNavigation } from '@react-navigation/native';
import { getToday } from '@tercet/engine';
import { RefreshControl } from 'react-native';

import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SignInExpiredBanner from '../../components/SignInExpiredBanner.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useActions, useTraining, useTrainingQuery, useUnits } from '../../store/hooks.js';
import { usePalette } from '../../theme/index.js';
import { formatWeekdayDate } from '../../utils/format.js';
import { listSummaries, summarizeSession } from '../../utils/sessionSummary.js';
import ConnectionBanners from '../connections/ConnectionBanners.js';
import GuidedResumeBanner from '../guided/GuidedResumeBanner.js';
import AgendaSection from './AgendaSection.js';
import DayWorkouts from './DayWorkouts.js';
import DeviceDateBanner from './DeviceDateBanner.js';
import Notices from './Notices.js';
import StillIllButton from './StillIllButton.js';
import WeekProgressCard from './WeekProgressCard.js';

const TodayScreen = () => {
  const navigation = useNavigation();
  const palette = usePalette();
  const actions = useActions();
  const day = useTrainingQuery(getToday);
  const { plan } = useTraining();
  const units = useUnits();
  const { date, week, weekCount } = day;
  const refresh = useRequest(() => Promise.all([actions.refreshActivities(), actions.syncNow()]));

  return (
    <Screen
      header={<ScreenHeader title="Today" overline={formatWeekdayDate(date)} />}
      contentKey={date}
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
      <ConnectionBanners />
      <DeviceDateBanner />
      <GuidedResumeBanner />
      {week && <WeekProgressCard week={week} weekCount={weekCount} />}
      <Notices />
      <DayWorkouts day={day} />
      {day.dayType !== 'timeOff' && <StillIllButton />}
      <AgendaSection title="Yesterday" summaries={listSummaries(day.yesterday, plan, units)} />
      <AgendaSection
        title="Up next"
        summaries={day.upNext.map((session) => summarizeSession(session, units))}
      />
      <ListCard>
        <ListRow
          title={day.dayType === 'race' ? 'Log a leg of your race' : 'Log an unplanned workout'}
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

import { useNavigation } from '@react-navigation/native';
import { getReadiness } from '@tercet/engine';
import partition from 'lodash/partition.js';

import Banner from '../../components/Banner.js';
import PlanWarnings from '../../components/PlanWarnings.js';
import {
  useActions,
  useAppStore,
  useTraining,
  useTrainingQuery,
  useUnits,
} from '../../store/hooks.js';
import { listPlanWarningMessages } from '../../utils/planWarningMessages.js';
import ReadinessCard from './ReadinessCard.js';

/** Returns the id under which "Carry on" is stored. Another race or another leg warns again. */
function getWarningId({ distance, date }, { sport }) {
  return `tooShort:${distance}:${date}:${sport}`;
}

/** The readiness for the race, after the warnings about legs that the plan does not prepare. */
const Readiness = () => {
  const navigation = useNavigation();
  const actions = useActions();
  const { race } = useTraining();
  const units = useUnits();
  const dismissedIds = useAppStore((state) => state.settings.dismissedNoticeIds);
  const legs = useTrainingQuery(getReadiness);
  if (legs.length === 0) return null;

  const [untrainedWarnings, shortWarnings] = partition(
    legs.flatMap((leg) => leg.warning ?? []),
    { type: 'untrainedLeg' },
  );
  const openWarnings = shortWarnings.filter(
    (warning) => !dismissedIds.includes(getWarningId(race, warning)),
  );

  function editRace() {
    navigation.navigate('EditProfile', { section: 'race' });
  }

  function dismissWarnings() {
    for (const warning of openWarnings) actions.dismissNotice(getWarningId(race, warning));
  }

  return (
    <>
      <PlanWarnings warnings={untrainedWarnings} units={units} />
      {openWarnings.length > 0 && (
        <Banner
          tone="warning"
          title="You may not be ready on race day"
          message={listPlanWarningMessages(openWarnings, units).join('\n\n')}
          actions={[
            { label: 'Later race', onPress: editRace },
            { label: 'Shorter race', onPress: editRace },
            { label: 'Carry on', onPress: dismissWarnings },
          ]}
        />
      )}
      <ReadinessCard legs={legs} />
    </>
  );
};

export default Readiness;

import { useNavigation } from '@react-navigation/native';
import { getReadiness } from '@tercet/engine';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';

import Banner from '../../components/Banner.js';
import PlanWarnings from '../../components/PlanWarnings.js';
import {
  useActions,
  useAppStore,
  useToday,
  useTraining,
  useTrainingQuery,
  useUnits,
} from '../../store/hooks.js';
import { listPlanWarningMessages } from '../../utils/planWarningMessages.js';
import ReadinessCard from './ReadinessCard.js';

function createEditLink(label, section) {
  return { label, route: ['EditProfile', { section }] };
}

/** Returns `{ label, route }` for each form that can remove the cause of a tooShort warning. */
function listFormLinks({ cause }, today) {
  const shorterRace = createEditLink('Shorter race', 'race');
  const moreMinutes = createEditLink('More minutes', 'schedule');
  const linksByCause = {
    calendar: [moreMinutes, shorterRace],
    poolDays: [moreMinutes, shorterRace],
    maxWeeklyHours: [createEditLink('More hours', 'volume'), shorterRace],
    distance: [shorterRace],
    noPool: [{ label: 'Swim in open water', route: ['OpenWaterForm', { startDate: today }] }],
  };
  return linksByCause[cause] ?? [createEditLink('Later race', 'race'), shorterRace];
}

/** Returns the id under which "Carry on" is stored. Another race or another leg warns again. */
function getWarningId({ distance, date }, { sport }) {
  return `tooShort:${distance}:${date}:${sport}`;
}

/** The readiness for the race, after the warnings about legs that the plan does not prepare. */
const Readiness = () => {
  const navigation = useNavigation();
  const actions = useActions();
  const { race } = useTraining();
  const today = useToday();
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

  const formLinks = openWarnings.flatMap((warning) => listFormLinks(warning, today));
  const linkActions = uniqBy(formLinks, 'label').map(({ label, route }) => ({
    label,
    onPress: () => navigation.navigate(...route),
  }));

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
          actions={[...linkActions, { label: 'Carry on', onPress: dismissWarnings }]}
        />
      )}
      <ReadinessCard legs={legs} />
    </>
  );
};

export default Readiness;

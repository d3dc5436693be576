import { useNavigation } from '@react-navigation/native';
import { calculateTestThreshold, formatThreshold } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import LogCard from '../../components/LogCard.js';
import SummaryHeading from '../../components/SummaryHeading.js';
import { useToday, useTraining, useUnits } from '../../store/hooks.js';
import { FEEL_LABELS, THRESHOLD_LABELS } from '../../utils/labels.js';
import { summarizeSession, summarizeUnplannedLog } from '../../utils/sessionSummary.js';
import GuidedStartButtons from '../guided/GuidedStartButtons.js';
import LogActions from './LogActions.js';
import ReasonList from './ReasonList.js';
import WorkoutDetails from './WorkoutDetails.js';

function getTestMetric({ sport, testResult }, units) {
  const { field, value } = calculateTestThreshold(sport, testResult);
  return { label: THRESHOLD_LABELS[field], text: formatThreshold(field, value, units) };
}

function listExtraMetrics(log, units) {
  return [
    log.feel && { label: 'Felt', text: FEEL_LABELS[log.feel] },
    log.testResult && getTestMetric(log, units),
  ].filter(Boolean);
}

/** The sheet of a finished `session` or, without one, of an unplanned log. */
const LoggedSheet = ({ log, session, onClose }) => {
  const navigation = useNavigation();
  const { plan } = useTraining();
  const units = useUnits();
  const summary = session
    ? summarizeSession(session, units)
    : summarizeUnplannedLog(log, plan, units);
  const needsRating = log.activities.length > 0 && !log.feel && !log.rough;
  // A watch completes the session before the athlete has done its strength block.
  const canStartBlock = log.date === useToday() && session?.prescription.hasStrengthBlock;

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={needsRating ? 'Rate how it felt' : 'Edit'}
        onPress={() => navigation.navigate('Log', summary.routeParams)}
      />
      <Button
        icon="share-outline"
        label="Share"
        onPress={() => navigation.navigate('Share', { logId: log.id })}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      header={<SummaryHeading summary={summary} isDateShown />}
      footer={footer}
      onClose={onClose}
    >
      <LogCard log={log} extraMetrics={listExtraMetrics(log, units)} />
      {log.rough && <Banner message="You marked this rough, which eases the next three days." />}
      {canStartBlock && <GuidedStartButtons session={session} />}
      <LogActions log={log} onDeleted={session ? undefined : onClose} />
      {session && (
        <>
          <AppText variant="title" role="heading">
            What was planned
          </AppText>
          <ReasonList reasons={session.reasons} />
          <WorkoutDetails session={session} />
        </>
      )}
    </BottomSheet>
  );
};

export default LoggedSheet;

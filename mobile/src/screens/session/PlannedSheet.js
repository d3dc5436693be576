import { useNavigation } from '@react-navigation/native';
import { isFullyGuided } from '@tercet/engine';

import Banner from '../../components/Banner.js';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import SummaryHeading from '../../components/SummaryHeading.js';
import { useCheckedCommand } from '../../hooks/useCheckedCommand.js';
import { useToday, useUnits } from '../../store/hooks.js';
import { summarizeSession } from '../../utils/sessionSummary.js';
import GuidedStartButtons from '../guided/GuidedStartButtons.js';
import OtherDayButton from '../log/OtherDayButton.js';
import EffortButtons from './EffortButtons.js';
import EquipmentNeeds from './EquipmentNeeds.js';
import OpenWaterOffer from './OpenWaterOffer.js';
import ReasonList from './ReasonList.js';
import WorkoutDetails from './WorkoutDetails.js';

/** The sheet of a session that has no log. `onMove` opens the choice of another day. */
const PlannedSheet = ({ session, onMove, onClose }) => {
  const navigation = useNavigation();
  const today = useToday();
  const units = useUnits();
  const { runCommand, confirmation, errorMessage } = useCheckedCommand();
  const sessionId = session.id;
  const isSkipped = session.status === 'skipped';
  const canBeLogged = session.date <= today;

  const footer = (canBeLogged || !isSkipped || errorMessage) && (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        {!isSkipped && (
          <Button
            variant="secondary"
            label="Skip"
            onPress={() => runCommand('skipSession', { sessionId })}
          />
        )}
        {!isSkipped && <Button variant="secondary" label="Swap day" onPress={onMove} />}
        {canBeLogged && (
          <Button
            variant={isFullyGuided(session) ? 'secondary' : 'primary'}
            label="Mark done"
            onPress={() => navigation.navigate('Log', { sessionId })}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      header={<SummaryHeading summary={summarizeSession(session, units)} isDateShown />}
      footer={footer}
      onClose={onClose}
    >
      <EquipmentNeeds session={session} />
      <GuidedStartButtons session={session} />
      <ReasonList
        reasons={session.reasons}
        onUndo={(adjustmentId) => runCommand('undoAdjustment', { adjustmentId })}
      />
      {!isSkipped && session.date >= today && (
        <EffortButtons
          session={session}
          onPress={(commandName) => runCommand(commandName, { sessionId })}
        />
      )}
      {session.canSwimInOpenWater && (
        <OpenWaterOffer
          session={session}
          onAccept={() => runCommand('swimInOpenWater', { sessionId })}
        />
      )}
      <WorkoutDetails session={session} />
      <OtherDayButton session={session} />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </BottomSheet>
  );
};

export default PlannedSheet;

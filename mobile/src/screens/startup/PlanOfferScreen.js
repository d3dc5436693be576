import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import MessageScreen from '../../components/MessageScreen.js';
import RequestButton from '../../components/RequestButton.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useActions, useAppStore, useTraining } from '../../store/hooks.js';
import { summarizeSchedule } from '../profile/profileTexts.js';
import { describeGoal } from './describeGoal.js';

function describePlan({ profile, race }) {
  return `${describeGoal(race)}\n${summarizeSchedule(profile)}`;
}

/** Offers another phone's plan to a phone that is in onboarding or has built its own. */
const PlanOfferScreen = () => {
  const { answerPlanOffer } = useActions();
  const offeredPlan = useAppStore((state) => state.offeredPlan);
  const training = useTraining();
  const { sendRequest, errorMessage } = useRequest(answerPlanOffer);
  return (
    <MessageScreen
      icon="cloud-done-outline"
      title="You already have a plan"
      message={`It was set up on another phone. ${training ? 'Choose which one to follow. Your logged workouts stay either way.' : 'You can change any of it in Profile.'}`}
    >
      <ListCard>
        <IconRow
          accessible
          icon="cloud-outline"
          title="In your account"
          detail={describePlan(offeredPlan)}
        />
        {training && (
          <IconRow
            accessible
            icon="phone-portrait-outline"
            title="On this phone"
            detail={describePlan(training)}
          />
        )}
      </ListCard>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label="Use my account’s plan" onPress={() => sendRequest({ isReplaced: false })} />
      {training && (
        <RequestButton
          label="Use this phone’s plan"
          title="Replace your account’s plan?"
          message="From today, all your phones will follow this phone’s race and schedule."
          confirmLabel="Replace"
          isDestructive
          errorTitle="Nothing was replaced"
          requestFunction={() => answerPlanOffer({ isReplaced: true })}
        />
      )}
    </MessageScreen>
  );
};

export default PlanOfferScreen;

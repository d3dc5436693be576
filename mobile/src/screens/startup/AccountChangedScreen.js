import reject from 'lodash/reject.js';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import MessageScreen from '../../components/MessageScreen.js';
import RequestButton from '../../components/RequestButton.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useActions, useAppStore } from '../../store/hooks.js';
import { formatCount } from '../../utils/format.js';
import { describeGoal } from './describeGoal.js';

/** Asks whether to keep the training that the signed-in address left here under another account id. */
const AccountChangedScreen = () => {
  const { answerAccountChange } = useActions();
  const email = useAppStore((state) => state.account?.email);
  const { race, logs } = useAppStore((state) => state.previousAccount).training;
  const { sendRequest, isPending, errorMessage } = useRequest(answerAccountChange);
  return (
    <MessageScreen
      icon="phone-portrait-outline"
      title="Keep the training on this phone?"
      message={`The earlier account of ${email} was deleted or is no longer on Tercet’s server, so you have a new one. This phone may hold the only copy of your training.`}
    >
      <ListCard>
        <IconRow
          accessible
          icon="flag-outline"
          title={race ? describeGoal(race) : 'No plan'}
          detail={formatCount(reject(logs, 'deletedAt').length, 'logged workout')}
        />
      </ListCard>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        label="Keep it and sync it"
        isBusy={isPending}
        onPress={() => sendRequest({ isKept: true })}
      />
      <RequestButton
        variant="danger"
        label="Remove it"
        title="Remove this training?"
        message="The plan and logs of your earlier account will be removed from this phone. This can’t be undone."
        confirmLabel="Remove"
        isDestructive
        requestFunction={() => answerAccountChange({ isKept: false })}
      />
    </MessageScreen>
  );
};

export default AccountChangedScreen;

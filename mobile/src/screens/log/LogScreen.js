import { formatShortDate, getLinkOfferId, isRaceDate, listLinkableLogs } from '@tercet/engine';
import min from 'lodash/min.js';
import { useState } from 'react';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useRouteWorkout } from '../../hooks/useRouteWorkout.js';
import { useActions, useToday, useTraining } from '../../store/hooks.js';
import LinkableLogs from './LinkableLogs.js';
import LogFields from './LogFields.js';
import { findOtherLogDate } from './logForm.js';
import { useLogForm } from './useLogForm.js';

/**
 * Logs or edits the session `sessionId`, edits the log `logId` or, with neither, adds a log.
 * `isOtherDay` asks for the session's date. `measuredDurationMin` is saved as a typed duration.
 */
const LogScreen = ({ navigation, route }) => {
  const { isOtherDay = false } = route.params;
  const { dismissNotice } = useActions();
  const training = useTraining();
  const { session: currentSession, log } = useRouteWorkout();
  // The form keeps the session and date that it opened with, through a sync or midnight.
  const [session] = useState(currentSession);
  const [today] = useState(useToday());
  const [isOfferDeclined, setIsOfferDeclined] = useState(false);
  const otherDate = isOtherDay && session ? findOtherLogDate(training, session, today) : undefined;
  const initialDate = log?.date ?? otherDate ?? min([session?.date, today]);
  const form = useLogForm({ session, log, initialDate });
  const unplannedTitle = isRaceDate(training.plan, initialDate) ? 'Race leg' : 'Unplanned workout';

  const linkableLogs = session && !log ? listLinkableLogs(training, session, { today }) : [];
  const offeredLogs = linkableLogs.filter(({ date }) => isOtherDay || date === initialDate);
  const isOfferShown = offeredLogs.length > 0 && !isOfferDeclined;

  function declineOffer() {
    setIsOfferDeclined(true);
    for (const { id } of offeredLogs) dismissNotice(getLinkOfferId(id));
  }

  const footer = isOfferShown ? (
    <Button variant="secondary" label="No, log it separately" onPress={declineOffer} />
  ) : (
    <>
      {form.errorMessage && <Banner tone="error" message={form.errorMessage} />}
      <Button label="Save" onPress={form.submitForm} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={session?.title ?? unplannedTitle}
          overline={session && !isOtherDay ? `Log · ${formatShortDate(initialDate)}` : 'Log'}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
      footer={footer}
    >
      {isOfferShown ? (
        <LinkableLogs logs={offeredLogs} sessionId={session.id} />
      ) : (
        <LogFields
          form={form}
          session={session}
          log={log}
          today={today}
          isDateShown={isOtherDay || !session || Boolean(log)}
        />
      )}
      {form.confirmation && (
        <ConfirmDialog
          {...form.confirmation}
          title="Is that right?"
          message={`${form.confirmation.message} Your plan follows what you log.`}
          confirmLabel="Save anyway"
          cancelLabel="Correct it"
        />
      )}
      <DiscardGuard isDirty={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
};

export default LogScreen;

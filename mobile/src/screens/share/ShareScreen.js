import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useServices } from '../../store/hooks.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useRouteWorkout } from '../../hooks/useRouteWorkout.js';
import ShareCard from './ShareCard.js';

/** Previews the card of the log `logId` and hands it to the system share sheet. */
const ShareScreen = ({ navigation }) => {
  const { log } = useRouteWorkout();
  const cardRef = useRef(null);
  const { sendRequest, isPending, errorMessage } = useRequest(useServices().shareView);

  const footer = log && (
    <>
      {errorMessage && <Banner tone="error" message="The card couldn’t be shared. Try again." />}
      <Button
        icon="share-outline"
        label="Share image"
        isBusy={isPending}
        onPress={() => sendRequest(cardRef)}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Share your workout" backIcon="close" onBack={navigation.goBack} />
      }
      footer={footer}
      contentStyle={styles.content}
    >
      {log ? (
        <Card style={styles.frame}>
          <ShareCard ref={cardRef} log={log} />
        </Card>
      ) : (
        <EmptyState icon="trash-outline" title="Nothing to share" message="This log was deleted." />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  // Only the preview has round corners: in the image they would be transparent.
  frame: { padding: 0, overflow: 'hidden' },
});

export default ShareScreen;

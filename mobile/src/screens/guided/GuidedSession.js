import { describeSteps } from '@tercet/engine';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { MAX_FONT_SCALES, useStyles } from '../../theme/index.js';
import GuidedControls from './GuidedControls.js';
import GuidedCounter from './GuidedCounter.js';
import GuidedExercise from './GuidedExercise.js';
import GuidedFinish from './GuidedFinish.js';
import { describeWork } from './guidedTexts.js';
import { useGuidedSession } from './useGuidedSession.js';

/** Leads the athlete through the exercises of `session`, one step at a time. */
const GuidedSession = ({ session, onClose }) => {
  const styles = useStyles(createStyles);
  const { step, nextStep, completedShare, remainingSec, elapsedMin, isPaused, applyAction } =
    useGuidedSession(session);
  const rows = useMemo(() => describeSteps(session, {}), [session]);
  const completedPercent = Math.round(completedShare * 100);

  const header = (
    <>
      <ScreenHeader title={session.title} backIcon="close" onBack={onClose} />
      <View
        accessible
        role="progressbar"
        aria-label="Session progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={completedPercent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${completedPercent}%` }]} />
      </View>
    </>
  );
  if (!step) {
    return (
      <Screen header={header} contentStyle={styles.centered}>
        <GuidedFinish
          session={session}
          elapsedMin={elapsedMin}
          onBack={() => applyAction('back')}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <GuidedCounter step={step} remainingSec={remainingSec} isPaused={isPaused} />
      <AppText color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
        {nextStep ? `Next: ${describeWork(nextStep)}` : 'This is the last one'}
      </AppText>
      <GuidedControls isTimed={remainingSec !== null} isPaused={isPaused} onAction={applyAction} />
    </>
  );
  return (
    <Screen header={header} footer={footer} contentKey={step.sessionStepIndex}>
      <GuidedExercise step={step} targetText={rows[step.sessionStepIndex].targetText} />
    </Screen>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    centered: { justifyContent: 'center' },
    track: { backgroundColor: palette.border },
    fill: { height: 4, backgroundColor: palette.brand },
  });

export default GuidedSession;

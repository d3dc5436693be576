import { describeSteps } from '@tercet/engine';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useUnits } from '../../store/hooks.js';
import { MAX_FONT_SCALES, useStyles } from '../../theme/index.js';
import GuidedControls from './GuidedControls.js';
import GuidedCounter from './GuidedCounter.js';
import GuidedExercise from './GuidedExercise.js';
import GuidedExerciseActions from './GuidedExerciseActions.js';
import GuidedFinish from './GuidedFinish.js';
import { describeNextStep } from './guidedTexts.js';
import { useGuidedSession } from './useGuidedSession.js';

/** Shows the exercises of `session`, one step at a time. */
const GuidedSession = ({ session, onClose }) => {
  const styles = useStyles(createStyles);
  const { step, nextStep, remainingSec, isPaused, applyAction, ...status } =
    useGuidedSession(session);
  const units = useUnits();
  const rows = useMemo(() => describeSteps(session, {}, units), [session, units]);
  const completedPercent = Math.round(status.completedShare * 100);
  const title = step
    ? `Exercise ${status.exerciseNumber} of ${status.exerciseCount}`
    : session.title;

  const header = (
    <>
      <ScreenHeader title={title} backIcon="close" onBack={onClose} />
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
          elapsedMin={status.elapsedMin}
          onBack={() => applyAction('back')}
        />
      </Screen>
    );
  }

  const { targetText, movementId } = rows[step.sessionStepIndex];
  const footer = (
    <>
      <GuidedCounter step={step} remainingSec={remainingSec} isPaused={isPaused} />
      <AppText color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
        {describeNextStep(step, nextStep)}
      </AppText>
      <GuidedControls isTimed={remainingSec !== null} isPaused={isPaused} onAction={applyAction} />
    </>
  );
  return (
    <Screen
      header={header}
      footer={footer}
      contentKey={`${step.sessionStepIndex} ${step.exerciseId}`}
    >
      <GuidedExercise step={step} targetText={targetText} />
      <GuidedExerciseActions session={session} movementId={movementId} onAction={applyAction} />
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

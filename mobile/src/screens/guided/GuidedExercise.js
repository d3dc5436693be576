import { getExercise } from '@tercet/engine';
import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import ExercisePicture from '../../components/ExercisePicture.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { describeAmount, describeSet, describeStep, SIDE_LABELS } from './guidedTexts.js';

/** The exercise of `step`, or the one that a rest leads to. Screen readers announce each step. */
const GuidedExercise = ({ step, targetText }) => {
  const exercise = getExercise(step.exerciseId);
  const details = [describeSet(step), SIDE_LABELS[step.side], describeAmount(step)];
  useAnnouncement(describeStep(step));
  return (
    <>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={describeStep(step)}
        accessibilityHint={targetText}
      >
        <AppText variant="display">{exercise.name}</AppText>
        <AppText variant="heading" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="strong" color="brand">
          {targetText}
        </AppText>
      </View>
      <ExercisePicture exercise={exercise} />
      <AppText variant="heading">{exercise.cue}</AppText>
      <AppText>
        {exercise.setup} {exercise.movement}
      </AppText>
    </>
  );
};

export default memo(GuidedExercise);

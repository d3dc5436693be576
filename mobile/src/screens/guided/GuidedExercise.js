import { getExercise } from '@tercet/engine';
import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import ExerciseInstructions from '../session/ExerciseInstructions.js';
import { describeAmount, describeSet, describeStep, SIDE_LABELS } from './guidedTexts.js';

/** The exercise of `step`, or the one that a rest leads to. Screen readers announce each step. */
const GuidedExercise = ({ step, targetText }) => {
  const exercise = getExercise(step.exerciseId);
  const details = [describeSet(step), SIDE_LABELS[step.side], describeAmount(step)];
  useAnnouncement(describeStep(step));
  return (
    <>
      <View accessible role="status" aria-live="polite" aria-label={describeStep(step)}>
        <AppText variant="display">{exercise.name}</AppText>
        <AppText variant="heading" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <AppText color="secondaryText">{targetText}</AppText>
      </View>
      <ExerciseInstructions exercise={exercise} />
    </>
  );
};

export default memo(GuidedExercise);

import { getExercise } from '@tercet/engine';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText.js';
import ExercisePicture from '../../components/ExercisePicture.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import ExerciseInstructions from '../session/ExerciseInstructions.js';
import { describeStep, listWorkDetails } from './guidedTexts.js';

// The height that the bars, texts and controls take. The picture shrinks so that the cue is in view.
const RESERVED_HEIGHT = 490;
const MIN_PICTURE_HEIGHT = 140;

/** The exercise of `step`, or the one that a rest leads to. Screen readers announce each step. */
const GuidedExercise = ({ step, targetText }) => {
  const exercise = getExercise(step.exerciseId);
  const windowHeight = useWindowDimensions().height;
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
          {listWorkDetails(step).join(' · ')}
        </AppText>
        <AppText variant="strong" color="brand">
          {targetText}
        </AppText>
      </View>
      <ExercisePicture
        exercise={exercise}
        maxHeight={Math.max(MIN_PICTURE_HEIGHT, windowHeight - RESERVED_HEIGHT)}
      />
      <AppText variant="heading">{exercise.cue}</AppText>
      <ExerciseInstructions exercise={exercise} fields={['setup', 'movement']} />
    </>
  );
};

export default memo(GuidedExercise);

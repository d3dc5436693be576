import memoize from 'lodash/memoize.js';
import { Fragment, memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { drawPicture } from '../pictures/drawPicture.js';
import { NUMBER_RADIUS, PICTURE_HEIGHT, PICTURE_WIDTH } from '../pictures/layout.js';
import { PICTURES } from '../pictures/poses/index.js';
import { FONT_FAMILIES, RADII, usePalette, useStyles } from '../theme/index.js';

const ASPECT_RATIO = PICTURE_WIDTH / PICTURE_HEIGHT;

const getPanels = memoize((pictureId) => drawPicture(PICTURES[pictureId]));

const Panel = ({ layers, arrows, palette }) => (
  <>
    {layers.map(({ path, color, outlineColor }, index) => (
      <Fragment key={index}>
        {/* The outline is a separate path underneath, because the hulls of a layer overlap. */}
        {outlineColor && (
          <Path
            d={path}
            fill="none"
            stroke={palette.picture[outlineColor]}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        )}
        <Path d={path} fill={palette.picture[color]} />
      </Fragment>
    ))}
    {arrows.map(({ shaftPath, headPath }) => (
      <Fragment key={shaftPath}>
        <Path
          d={shaftPath}
          fill="none"
          stroke={palette.brand}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d={headPath} fill={palette.brand} />
      </Fragment>
    ))}
  </>
);

const PanelNumber = ({ center: [x, y], number, palette }) => (
  <>
    <Circle cx={x} cy={y} r={NUMBER_RADIUS} fill={palette.secondaryText} />
    <Text
      x={x}
      y={y + 5}
      fill={palette.surface}
      fontFamily={FONT_FAMILIES.bold}
      fontSize={14}
      textAnchor="middle"
    >
      {number}
    </Text>
  </>
);

const Drawing = ({ pictureId }) => {
  const palette = usePalette();
  const panels = getPanels(pictureId);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PICTURE_WIDTH} ${PICTURE_HEIGHT}`}>
      {panels.map(({ numberCenter, layers, arrows }, index) => (
        <Fragment key={index}>
          <Panel layers={layers} arrows={arrows} palette={palette} />
          {panels.length > 1 && (
            <PanelNumber center={numberCenter} number={index + 1} palette={palette} />
          )}
        </Fragment>
      ))}
    </Svg>
  );
};

/** The positions of an exercise, numbered in order. Renders nothing if its pictureId is null. */
const ExercisePicture = ({ exercise, maxHeight }) => {
  const styles = useStyles(createStyles);
  // A Session sheet has about 13 pictures. It opens with empty frames, and they follow.
  const isDrawn = useDeferredValue(true, false);
  if (exercise.pictureId === null) return null;

  return (
    <View accessible role="img" aria-label={`Picture: ${exercise.name}`} style={styles.frame}>
      <View style={[styles.picture, maxHeight && { maxWidth: maxHeight * ASPECT_RATIO }]}>
        {isDrawn && <Drawing pictureId={exercise.pictureId} />}
      </View>
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    picture: { width: '100%', aspectRatio: ASPECT_RATIO },
    frame: {
      alignItems: 'center',
      borderRadius: RADII.control,
      backgroundColor: palette.raisedSurface,
    },
  });

// A picture has about 50 paths, which need not render again on each tick of a parent's timer.
export default memo(ExercisePicture);

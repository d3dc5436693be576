import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../../theme/index.js';

const BAR_HEIGHT = 10;
const OUTLINE_WIDTH = 1;
const PLANNED_OPACITY = 0.25;
// Under 100, so that the Svg does not clip the outline's right edge.
const MAX_WIDTH_PERCENT = 98.5;

/** A solid `completedValue` over an outlined `plannedValue`. The full width is `maxValue` or more. */
const ProgressBar = ({ plannedValue = 0, completedValue = 0, maxValue, color }) => {
  const palette = usePalette();
  const fullWidthValue = Math.max(maxValue, plannedValue, completedValue, 1);

  function getRectProps(value) {
    return {
      x: OUTLINE_WIDTH / 2,
      y: OUTLINE_WIDTH / 2,
      width: `${(MAX_WIDTH_PERCENT * value) / fullWidthValue}%`,
      height: BAR_HEIGHT - OUTLINE_WIDTH,
      rx: BAR_HEIGHT / 2,
    };
  }

  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect {...getRectProps(fullWidthValue)} fill={palette.raisedSurface} />
      {plannedValue > 0 && (
        <Rect
          {...getRectProps(plannedValue)}
          fill={palette[color]}
          fillOpacity={PLANNED_OPACITY}
          stroke={palette[color]}
          strokeWidth={OUTLINE_WIDTH}
        />
      )}
      <Rect {...getRectProps(completedValue)} fill={palette[color]} />
    </Svg>
  );
};

export default ProgressBar;

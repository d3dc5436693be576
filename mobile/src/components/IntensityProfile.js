import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../theme/index.js';

const CHART_WIDTH = 1000;
const BAR_GAP = 4;
const MAX_ZONE = 5;
const OPACITIES_BY_ZONE = { 1: 0.35, 2: 0.55, 3: 0.75, 4: 0.9, 5: 1 };

/** Returns each repetition as a step with a `sport`, which differs between the legs of a brick. */
function expandRepeats(steps, parentSport) {
  return steps.flatMap((step) => {
    const sport = step.sport ?? parentSport;
    if (!step.steps) return { ...step, sport };
    return times(step.repeatCount, () => expandRepeats(step.steps, sport)).flat();
  });
}

function listBars(steps) {
  const widthPerSec = CHART_WIDTH / sumBy(steps, 'durationSec');
  const bars = [];
  let x = 0;
  for (const { durationSec, targetZone, sport } of steps) {
    const stepWidth = durationSec * widthPerSec;
    bars.push({
      x,
      width: Math.max(stepWidth - BAR_GAP, stepWidth / 2),
      zone: targetZone,
      sport,
    });
    x += stepWidth;
  }
  return bars;
}

/** A decorative bar chart of `steps`: width is durationSec, and height is targetZone. */
const IntensityProfile = ({ steps, sport, height }) => {
  const palette = usePalette();
  // The targetZone of exercise steps does not describe their difficulty.
  if (sport === 'strength') return null;
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${CHART_WIDTH} ${MAX_ZONE}`}
        preserveAspectRatio="none"
      >
        {listBars(expandRepeats(steps, sport)).map((bar) => (
          <Rect
            key={bar.x}
            x={bar.x}
            y={MAX_ZONE - bar.zone}
            width={bar.width}
            height={bar.zone}
            fill={palette[bar.sport]}
            fillOpacity={OPACITIES_BY_ZONE[bar.zone]}
          />
        ))}
      </Svg>
    </View>
  );
};

export default IntensityProfile;

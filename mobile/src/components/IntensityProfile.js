import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../theme/index.js';

const CHART_WIDTH = 1000;
const BAR_GAP = 4;
const MAX_ZONE = 5;
const OPACITIES_BY_ZONE = { 1: 0.35, 2: 0.55, 3: 0.75, 4: 0.9, 5: 1 };

function expandRepeats(steps) {
  return steps.flatMap((step) =>
    step.steps ? times(step.repeatCount, () => expandRepeats(step.steps)).flat() : step,
  );
}

function listBars(steps) {
  const widthPerSec = CHART_WIDTH / sumBy(steps, 'durationSec');
  const bars = [];
  let x = 0;
  for (const { durationSec, targetZone, sport: legSport } of steps) {
    const stepWidth = durationSec * widthPerSec;
    bars.push({
      x,
      width: Math.max(stepWidth - BAR_GAP, stepWidth / 2),
      zone: targetZone,
      legSport,
    });
    x += stepWidth;
  }
  return bars;
}

/** A decorative chart of a session: time runs across, and a step is as tall as its zone. */
const IntensityProfile = ({ steps, sport, height }) => {
  const palette = usePalette();
  // Zones say little about sets and repetitions.
  if (sport === 'strength') return null;
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${CHART_WIDTH} ${MAX_ZONE}`}
        preserveAspectRatio="none"
      >
        {listBars(expandRepeats(steps)).map(({ x, width, zone, legSport }) => (
          <Rect
            key={x}
            x={x}
            y={MAX_ZONE - zone}
            width={width}
            height={zone}
            fill={palette[legSport ?? sport]}
            fillOpacity={OPACITIES_BY_ZONE[zone]}
          />
        ))}
      </Svg>
    </View>
  );
};

export default IntensityProfile;

import Svg, { Line } from 'react-native-svg';

import { usePalette } from '../theme/index.js';

const LINES = [
  { sport: 'swim', x1: 36, y1: 30, x2: 88, y2: 18 },
  { sport: 'bike', x1: 24, y1: 56, x2: 76, y2: 44 },
  { sport: 'run', x1: 12, y1: 82, x2: 64, y2: 70 },
];

/** Tercet's mark: one line for each sport, in its colour or in the palette key `color`. */
const Logo = ({ size, color }) => {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" role="img" aria-label="Tercet">
      {LINES.map(({ sport, ...coordinates }) => (
        <Line
          key={sport}
          stroke={palette[color ?? sport]}
          strokeWidth={15}
          strokeLinecap="round"
          {...coordinates}
        />
      ))}
    </Svg>
  );
};

export default Logo;

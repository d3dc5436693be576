/**
 * The effort of each leg by goal, shared by race-pace steps and the race-day card. `intensities`
 * are the easy and hard ends on the sport's scale (scales.js), and `zone` holds their midpoint.
 */
export const RACE_EFFORTS = {
  sprint: {
    swim: { zone: 4, intensities: [3, 0] },
    bike: { zone: 4, intensities: [0.88, 0.95] },
    run: { zone: 4, intensities: [1.04, 1] },
  },
  olympic: {
    swim: { zone: 3, intensities: [6, 3] },
    bike: { zone: 3, intensities: [0.82, 0.9] },
    run: { zone: 3, intensities: [1.09, 1.04] },
  },
  half: {
    swim: { zone: 3, intensities: [8, 5] },
    bike: { zone: 3, intensities: [0.72, 0.8] },
    run: { zone: 3, intensities: [1.17, 1.1] },
  },
  full: {
    swim: { zone: 2, intensities: [13, 8] },
    bike: { zone: 2, intensities: [0.65, 0.72] },
    run: { zone: 2, intensities: [1.32, 1.22] },
  },
};

// The templates with the least hardMin: under ten minutes and below zone 5, so that no rule
// excludes them.
import { defineEnduranceTemplates } from './defineTemplates.js';

const PICK_UP_SET = {
  label: 'Pick-ups',
  counts: [4, 8],
  workSec: 30,
  zone: 4,
  restSec: 90,
  targetText: 'Quick and relaxed',
};

export const PICK_UP_TEMPLATES = Object.entries({ bike: 'ride', run: 'run' }).flatMap(
  ([sport, noun]) =>
    defineEnduranceTemplates({ sport }, [
      {
        id: `${sport}-pick-ups`,
        purpose: 'pickUps',
        title: `Easy ${noun} with pick-ups`,
        description: 'Speed up smoothly for half a minute, well short of a sprint, then ease off.',
        zone: 2,
        durationsMin: [15, 120],
        leadShare: 0.7,
        sets: [PICK_UP_SET],
      },
    ]),
);

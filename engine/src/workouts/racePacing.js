// The race-day card: a target and advice for each leg.
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { formatRaceLegs } from '../units/formatDistances.js';
import { describeTarget } from '../zones/describeTarget.js';
import { RACE_EFFORTS } from '../zones/raceEfforts.js';
import { getPacingGoal } from './goals.js';
import { MAX_EASY_ZONE } from './load.js';

const ADVICE = {
  sprint: {
    swim: 'Start wide if you are nervous, settle within two minutes and sight every 6 to 8 strokes.',
    bike: 'Ride hard but evenly. Sip a drink, and spin a lighter gear for the last two minutes.',
    run: 'Take short, quick steps until your legs come round, then build to the line.',
  },
  olympic: {
    swim: 'Keep the first few minutes controlled, find feet to follow and sight every 6 to 8 strokes.',
    bike: 'Hold back for ten minutes and on the climbs. Take 30 to 60 g of carbohydrate an hour.',
    run: 'Run the first ten minutes at the easy end of your target, and push only in the last quarter.',
  },
  half: {
    swim: 'Swim long and relaxed, and sight often. You should leave the water feeling fresh.',
    bike: 'Let others go on the climbs. Take 60 to 80 g of carbohydrate an hour, as you practised.',
    run: 'Start at the easy end of your target and take something at every aid station.',
  },
  full: {
    swim: 'Treat it as the warm-up for a long day: breathe easily, follow feet and sight often.',
    bike: 'The first half should feel too easy. Take 60 to 90 g of carbohydrate an hour, nothing new.',
    run: 'Start slower than feels right, walk the aid stations and keep eating.',
  },
};

// For the legs in the race's beginnerSports.
const BEGINNER_ADVICE = {
  swim: 'Start at the back and to the side. Use any stroke, and float on your back whenever you need to.',
  bike: 'Ride at an effort where you could chat, in a light gear, and drink on the straight parts.',
  run: 'Finishing is the goal. Run slowly, and take walk breaks from the start, before you need them.',
};

/** Returns `{ sport, distanceText, targetText, advice }` for the swim, bike and run of raceLegs. */
export function getRacePacing(raceLegs, thresholds, units) {
  const distanceTexts = formatRaceLegs(raceLegs, units);
  return TRIATHLON_SPORTS.map((sport) => {
    const raceGoal = getPacingGoal(raceLegs, sport);
    const isBeginner = raceLegs.beginnerSports?.includes(sport);
    const target = isBeginner
      ? { sport, zone: MAX_EASY_ZONE }
      : { sport, zone: RACE_EFFORTS[raceGoal][sport].zone, raceGoal };
    return {
      sport,
      distanceText: distanceTexts[sport],
      targetText: describeTarget(target, thresholds, units),
      advice: (isBeginner ? BEGINNER_ADVICE : ADVICE[raceGoal])[sport],
    };
  });
}

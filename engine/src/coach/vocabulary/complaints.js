// The words that describe the athlete's condition. They count when the message has no instruction.
import { parseWordList } from '../wordLists.js';

export const TIRED_WORDS = parseWordList(`
  tired, exhausted, fatigued, fatigue, knackered, shattered, wiped, wrecked, drained, cooked,
  fried, toast, trashed, worn out, burnt out, burned out, im beat, sluggish, hungover,
  overtrained, struggling, sore, sorer, stiff, stiffer, achy, aching, doms, legs … heavy,
  legs … heavier, heavy legs, heavier legs, legs … dead, dead legs, legs … lead, legs … shot,
  legs … jelly, legs … nothing, legs … concrete, legs … empty, dont have the legs, no energy,
  zero energy, low … energy, energy … low, not … energy, dont have … energy, slept badly,
  slept terribly, barely slept, hardly slept, didnt sleep, no sleep, bad … sleep, poor sleep,
  terrible … sleep, only … sleep, only slept, up all night, rough night, not feeling it,
  not feeling great, dont feel great, not up for, not up to, dont feel up to,
  nothing … in the tank, not recovered, havent recovered
`);

/** These mean tired after "feel" or "feeling". */
export const LOW_MOOD_WORDS = parseWordList(`
  awful, terrible, rough, rubbish, crap, flat, weak, weaker, dead, heavy, heavier, worse
`);

export const FRESH_WORDS = parseWordList('great, good, strong, fresh, amazing, fantastic, fine');

export const TOO_HARD_WORDS = parseWordList(`
  too hard, too much, too tough, too intense, too difficult, too demanding, too heavy, too fast,
  a bit much, brutal, killing me, cant handle, cant face, cant cope, cant keep up, more than i can
`);

export const TOO_EASY_WORDS = parseWordList(`
  too easy, too light, too gentle, too slow, too short, not hard enough, not challenging,
  bored easy
`);

export const SHORT_OF_TIME_WORDS = parseWordList(`
  too long, too far, short on time, short of time, tight on time, tight for time,
  pressed for time, pushed for time, not much time, enough time, dont have much time,
  dont have time … full, dont have time … whole, no time … full, cant … whole, in a rush,
  in a hurry
`);

/** With a duration, these give the time that the athlete has. */
export const TIME_LIMIT_WORDS = parseWordList(
  'only, max, spare, free, available, time for, all i have, all ive got, limited, window, can manage',
);

export const CANNOT_TRAIN_WORDS = parseWordList(`
  cant train, cant workout, cant swim, cant ride, cant bike, cant run, cant make, cant do,
  cant fit, wont train, wont make, wont happen, not happening, not training, not swimming,
  not riding, not running, not doing, no training, no workout, no swim, no ride, no run, no time,
  dont have time, wont have time, havent got time, wont be training, wont be swimming,
  wont be riding, wont be running, too busy, dont feel like, dont want to
`);

/** These mark the day or sport of a clause as the one that needs a change. */
export const OBSTACLE_WORDS = parseWordList(`
  busy, away, out of town, travelling, traveling, working, work, meeting, meetings, wedding,
  closed, shut, broken, cant, wont, no, not, dont, too
`);

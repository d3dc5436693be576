// The words that ask for a change. A `clear` phrase counts wherever it is. An `ambiguous` one has
// other meanings, so it counts only when every other word of its clause is neutral.
import mapValues from 'lodash/mapValues.js';

import { parseWordList } from '../wordLists.js';

function parseChangeWords(texts) {
  return { clear: [], ambiguous: [], ...mapValues(texts, parseWordList) };
}

export const SKIP_WORDS = parseChangeWords({
  clear: `skip, cancel, scrap, ditch, bin, day off, today off, tomorrow off, night off, call off,
    a rest day, give … a miss, sit … out`,
  ambiguous: `drop, remove, delete, scratch, clear, miss, forget, pass, bail, rest, a break,
    take … off, call … off, take … out, leave … out, cut … out, get rid of, mark … skipped`,
});

export const EASIER_WORDS = parseChangeWords({
  clear: `easier, ease, lighter, lighten, gentler, softer, soften, go easy, take it easy,
    keep … easy, keep … light, make … easy, something easy, something light, something gentle,
    less intense, less hard, less demanding, more easy, more relaxed, more gentle,
    more manageable, dial … back, dial … down, tone … down, scale … back, back off, down a notch,
    down a level, less tough, less difficult, the edge off`,
  ambiguous: `easy, light, gentle, chill, relax, relaxed, recovery, slower, less, lower,
    turn … down, slow … down, back … off, not so hard, not as hard, nothing hard,
    nothing too hard, no intervals, no hard efforts, no hard stuff, zone 2`,
});

/** None is clear, so that a complaint cannot ask for a harder session. */
export const HARDER_WORDS = parseChangeWords({
  ambiguous: `harder, tougher, toughen, toughen … up, intensify, push … harder, harder than,
    me work harder, more intense, more challenging, more difficult, more demanding,
    more intensity, more intervals, more effort, more … challenge, bigger challenge,
    real challenge, add more intensity, give me more, a challenge, challenge me, push me,
    push me more, be pushed, push myself, make … hard, go hard, something hard, want a hard,
    give me a hard, step … up, ramp … up, crank … up, dial … up, spice … up, amp … up, turn it up,
    turn up the, bump … up, kick … up a notch, up the intensity, up the effort,
    increase … intensity, increase … difficulty, raise … intensity, lift … intensity, more hard,
    more tough, up a gear, higher intensity, add … intensity, add … intervals`,
});

export const SHORTEN_WORDS = parseChangeWords({
  clear: 'shorter, shorten, cut, trim, reduce, decrease, shave, chop, halve, more short, less time',
  ambiguous: 'cap, limit, shrink, downsize, fewer, smaller, short, quick, quicker, scale … down',
});

/** These shorten a session when the clause has an amount: "take 20 minutes off". */
export const AMOUNT_WORDS = parseChangeWords({
  clear: 'cap, limit, down to, back to, take … off, knock … off, drop, keep … under',
  ambiguous: 'make, keep, change, set, do, less, remove, fit, be done, finish',
});

export const MOVE_WORDS = parseChangeWords({
  clear: 'move, reschedule, postpone, defer, delay, push … back',
});

/** These move a session when the clause has a destination such as "to Friday". */
export const MOVE_TO_WORDS = parseChangeWords({
  clear: 'shift, push, bump, bring, pull, slide, switch, swap, change, rearrange, put … off, save',
  ambiguous: 'leave, wait, hold, moved, pushed, shifted, rescheduled',
});

/** These move a named session without a verb: "long ride to Sunday". */
export const MOVE_PREPOSITIONS = parseChangeWords({ ambiguous: 'to' });

/** These move a session to any day in the clause: "do it on Friday". */
export const MOVE_ON_WORDS = parseChangeWords({
  clear: 'works better, suits me better',
  ambiguous: `instead, rather, rather than, do, be on, go on, happen … rather than, happen, put,
    stick, pop, schedule, make … up, catch up, fit … in, can i swim, can i ride, can i run`,
});

export const SWITCH_WORDS = parseChangeWords({
  clear:
    'switch, switched, swap, swapped, exchange, flip, trade, reverse, other way round, other way around',
});

export const UNDO_WORDS = parseChangeWords({
  clear: `undo, revert, unskip, reverse that, changed my mind, take that back, didnt mean,
    didnt want that, change it back, change that back, how it was, way it was, not what i meant`,
  ambiguous: 'put … back, go back, switch … back, restore',
});

/** As a whole clause, with DISMISSED_WORDS, these withdraw a request: "cancel that". */
export const DISMISS_WORDS = parseWordList(`
  cancel, scrap, scratch, forget, ignore, discard, disregard, never mind, nevermind, nvm, dont do
`);

export const DISMISSED_WORDS = parseWordList(`
  that, this, it, the, my, last, previous, one, change, request, proposal, suggestion, move, swap,
  skip, what i said, about, no, nah, wait, can you, can we, can i, lets, i want to
`);

/** These ask to leave the plan as it is. */
export const KEEP_WORDS = parseWordList(`
  dont change, dont touch, no change, no changes, as it is, as is, as planned, the same, stick to,
  stick with, keep the plan, leave … alone, push through, ill manage, ill be fine, anyway,
  still want
`);

/** These withdraw what came before them in the message. */
export const CORRECTION_WORDS = parseWordList('no wait, wait no, i mean, i meant, kidding, jk');

export const REFUSALS = parseWordList('no, nope, nah, no way, never, not a chance');

/** Without a verb that asks for it, one of these may be a report: "much harder today". */
export const ADJECTIVES = parseWordList(`
  harder, harder than, tougher, more intense, more challenging, more difficult, more demanding,
  more effort, a challenge, easier, lighter, gentler, softer, slower, less intense, shorter,
  quicker, easy, light, gentle, recovery
`);

/** The coach cannot add minutes. */
export const LONGER_WORDS = parseWordList(`
  longer, extend, lengthen, extra, add, increase, up to, at least, more
`);

/** With one of INTENSITY_WORDS, these make a session easier, not shorter. */
export const REDUCE_WORDS = parseChangeWords({
  clear: 'cut, trim, reduce, decrease, drop, remove, fewer, lower, take … out, pull … back',
});

export const INTENSITY_WORDS = parseWordList(`
  intensity, effort, efforts, difficulty, pace, intervals, reps, watts, power
`);

// The words that give a sentence its structure. Every list is lowercase, without apostrophes.
import mapValues from 'lodash/mapValues.js';

import { parseWordList } from '../wordLists.js';

/** Each key replaces its phrases before any other list is read. */
export const SYNONYMS = mapValues(
  {
    you: 'u, ya',
    make: 'mak, mke',
    move: 'mov, mve, mv',
    skip: 'skp, skippin, skiping',
    chest: 'cheast, chst',
    im: 'i am',
    ill: 'i will',
    'want to': 'wanna',
    'going to': 'gonna',
    'need to': 'gotta, have to, got to, must',
    want: 'wouldnt mind, would like, would love, id like, id love, fancy',
    cant: 'cannot, can not, unable to, wont be able to, not going to be able to, not able to',
    dont: 'do not, does not, doesnt, rather not, prefer not to, prefer to not',
    wont: 'will not, ill not, not going to',
    'is not': 'isnt, arent',
    'was not': 'wasnt, werent',
    'can we': `how about, what about, why not, why dont we, why dont you, shall we, cant you,
      cant we, is there any chance, any chance of, any chance, is there a way to, any way,
      is it possible, would it be possible, it is possible, is possible, is it ok if, is it ok to,
      is it okay if, is it okay to, is it alright if, would it be ok, do you mind if, mind if,
      would you mind, are you able to, do you think you could, was wondering if, wondering if`,
    'can we make': 'can we making',
    reschedule: 'resched',
    fresher: 'less tired, less sore',
    max: `no more than, not more than, no longer than, cant do more than, dont have more than,
      at most, maximum, tops, less than`,
    today: `2day, tdy, tody, todat, tonight, tonite, this morning, this afternoon, this arvo,
      this evening`,
    'today s': 'this mornings, this afternoons, this evenings',
    tomorrow: 'tmrw, tmr, tmw, tomoz, tomo, tomoro, 2moro, 2morrow',
    'tomorrow s': 'tmrws',
    yesterday: 'yday, last night',
    'yesterday s': 'last nights',
    acknowledged: 'thanks for, thank you for, thx for, sorry for',
    sitting: 'i sat, been sat',
    sunshine: 'the sun',
    monday: 'mon',
    tuesday: 'tue, tues',
    wednesday: 'wed, weds, wensday',
    thursday: 'thu, thur, thurs',
    friday: 'fri',
    saturday: 'sat',
    sunday: 'sun',
    workout: 'work out, working out',
    bored: 'sick and tired of, tired of, sick of',
    'im tired': `im run down, feel run down, feeling run down, bit run down, pretty run down,
      really run down, running on empty, running on fumes`,
    'short on time': 'running late, running out of time, running behind',
    busy: 'a long day, long day at, long week, long shift, long night',
  },
  parseWordList,
);

export const POLITE_WORDS = parseWordList('please, pls, plz');

export const FILLERS = parseWordList(`
  before work, after work, or so, or something, or less, if possible, if you can, if thats ok,
  if thats okay, if thats alright, if you dont mind, if you could, if we can, if i can, please,
  pls, plz, kindly, thank you, thanks, thx, cheers, ta, sorry, hey, hi, hello, ok, okay, oh, ugh,
  oops, lol, coach, mate, just, really, very, quite, maybe, actually, honestly, also, totally,
  completely, entirely, absolutely, probably
`);

/** These end a clause. */
export const CONJUNCTIONS = parseWordList('but, because, cos, cause, coz, bc, due to, though');

/** These start a clause after "so", "as" or "then". */
export const PRONOUNS = parseWordList('i, im, ill, ive, id, its, my');

/** These start a clause wherever they are. */
export const REQUEST_OPENERS = parseWordList(
  'can i, can we, can you, could i, could we, could you, should i, lets',
);

/** These start a clause after a day, "so", "as" or "then". */
export const IMPERATIVES = parseWordList(`
  move, skip, cancel, cut, shorten, push, swap, switch, give me, make today, make tomorrow,
  make it easier, make it shorter, do it
`);

export const REQUEST_VERBS = parseWordList(`
  make, give, want, need, can, could, lets, keep, prefer, ready for, up for, swap, turn, change
`);

/** At the start of a clause, these ask for something, whether or not the coach can do it. */
export const OTHER_IMPERATIVES = parseWordList(`
  add, change, set, update, replace, swap, switch, log, mark, remind, send, book, order, find, put
`);

/** At the start of a sentence, these make it a question. */
export const QUESTION_OPENERS = parseWordList(`
  why, what, whats, when, whens, where, which, who, how, hows, is, are, does, should, has,
  explain, tell me, show me, can you explain, can you tell, could you explain, could you tell,
  can you show, am i, have i, do i, do you, do we, did i, did you, did we, did that, did it,
  was it, was that, will i, will it, will the, will my, will that, will this, will skipping,
  will today, will tomorrow, would it, would skipping
`);

export const ADVICE_OPENERS = parseWordList('should i, should we, do you think i should');

/** A clause that starts with one of these makes the whole message tentative. */
export const TENTATIVE_OPENERS = parseWordList('if, unless, what would you, what do you think');

export const HYPOTHETICALS = parseWordList('if, unless, might, whether, in case, or');

export const NEGATIONS = parseWordList(`
  dont, not, never, no, wont, cant, didnt, shouldnt, wouldnt, couldnt, havent, without, stop,
  nothing, avoid, hate, refuse, instead of, rather than, last thing
`);

/** These negate the words before them: "skipping is not an option". */
export const TRAILING_NEGATIONS = parseWordList(`
  not an option, not what, last thing, mistake, bad idea, out of the question
`);

/** A change word after one of these describes something: "work is harder". */
export const DESCRIBING_VERBS = parseWordList(`
  is, are, was, were, been, its, thats, feel, feels, felt, feeling, seem, seems, seemed, looks,
  gets, getting, got, find, finding, found, makes, made, will, had, did, said, says, wants,
  always, usually, often, sometimes, i keep, you keep, acknowledged, wish
`);

export const DEGREE_WORDS = parseWordList(
  'much, way, so, lot, than, even, again, bit, little, day',
);

/** Unlike "tempted to skip", "decided to skip" is a request. */
export const DECISION_WORDS = parseWordList('decided, forced, able, possible, best, better, ready');

export const PAST_TENSE_WORDS = parseWordList(`
  was, were, did, didnt, had, felt, ran, rode, swam, managed, took, done, finished, already,
  yesterday, last
`);

export const MISSED_WORDS = parseWordList(
  'missed, skipped, slept through, didnt do, didnt get, couldnt, forgot',
);

/** With days and sessions, the words that add nothing to what a clause asks for. */
export const NEUTRAL_WORDS = parseWordList(`
  a, an, the, my, me, us, i, im, id, ill, ive, we, you, it, this, that, s, to, for, of, on, in,
  at, and, or, with, from, until, till, into, can, could, would, will, lets, make, give, want,
  need, swap, turn, change, like, prefer, have, get, do, be, go, going, keep, take, try, think,
  so, then, now, instead, next, bit, little, lot, touch, tad, slightly, much, way, some,
  something, all, both, day, one, thing, version, set, duration, length, distance, time, full,
  main, even, morning, afternoon, evening, night, weekend, long, planned, yes, yeah, nice, again,
  plan, schedule, calendar, week, as, let, needs, rather, them, early, late, lunch, lunchtime,
  level
`);

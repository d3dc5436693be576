// The words that name a session, in the spelling that splitClauses produces.
import mapValues from 'lodash/mapValues.js';

import { createPhrasePattern } from './patterns.js';

const SPORT_WORDS = {
  swim: 'swim(?:s|ming)?|pools?|dry ?land|open water',
  bike: 'bik(?:e|es|ing)|rid(?:e|es|ing)|cycl(?:e|ing)|spin|turbo|trainer|brick',
  run: 'run(?:s|ning)?|jog(?:ging)?|treadmill',
  strength: 'strength|gyms?|weights|lifting|bodyweight|circuit',
};

export const SPORT_PATTERNS = mapValues(SPORT_WORDS, (words) => createPhrasePattern(words));

export const SESSION_NOUN = `(?:${Object.values(SPORT_WORDS).join('|')}|sessions?|sesh|work ?outs?|training|one)`;

export const LONG_SESSION_PATTERN = createPhrasePattern(
  '(?<!\\b(too|to|so|as|less|much|bit|for that) )long(?! (week|weekend|night|shift|time|meeting|flight|drive|story)\\b|$)',
  '(?<!too )big (\\w+ )?(one|day|ride|run|session|workout|bike|brick)|longest|lsd|lr',
);

// A word list is an array of lowercase phrases. In a phrase, "…" stands for any words or none.
import sortBy from 'lodash/sortBy.js';

/** Returns the comma-separated phrases of text. */
export function parseWordList(text) {
  return text.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '));
}

function findPhraseIndex(text, phrase, fromIndex = 0) {
  if (!phrase.includes('…')) {
    return text.includes(phrase) ? ` ${text} `.indexOf(` ${phrase} `, fromIndex) : -1;
  }
  const [start, end] = phrase.split(' … ');
  const index = findPhraseIndex(text, start);
  return index >= 0 && findPhraseIndex(text, end, index + start.length) >= 0 ? index : -1;
}

/** Returns `{ phrase, index }` for each phrase of wordList in text, by ascending index. */
export function listMatches(text, wordList) {
  const matches = wordList.map((phrase) => ({ phrase, index: findPhraseIndex(text, phrase) }));
  return sortBy(
    matches.filter(({ index }) => index >= 0),
    'index',
  );
}

export function hasPhrase(text, wordList) {
  return wordList.some((phrase) => findPhraseIndex(text, phrase) >= 0);
}

export function startsWithPhrase(text, wordList) {
  return wordList.some((phrase) => findPhraseIndex(text, phrase) === 0);
}

export function endsWithPhrase(text, wordList) {
  return wordList.some((phrase) => ` ${text.trim()}`.endsWith(` ${phrase}`));
}

/** Returns the keys of wordListsByKey that have a phrase in text. */
export function listMatchingKeys(text, wordListsByKey) {
  return Object.keys(wordListsByKey).filter((key) => hasPhrase(text, wordListsByKey[key]));
}

/** Replaces the phrases of wordList, in its order. Phrases with "…" are ignored. */
export function replacePhrases(text, wordList, replacement = '') {
  const paddedReplacement = replacement ? ` ${replacement} ` : ' ';
  return wordList
    .filter((phrase) => text.includes(phrase))
    .reduce((result, phrase) => result.replaceAll(` ${phrase} `, paddedReplacement), ` ${text} `)
    .trim();
}

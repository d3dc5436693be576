/** Returns a pattern that matches any of phrases, which are regular expressions, as whole words. */
export function createPhrasePattern(...phrases) {
  return new RegExp(`\\b(?:${phrases.join('|')})\\b`);
}

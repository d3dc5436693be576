import {
  EXERTION_SYMPTOMS,
  NON_SYMPTOM_PHRASES,
  URGENT_SYMPTOM_PAIRS,
  URGENT_SYMPTOMS,
} from './vocabulary/health.js';
import { SESSION_WORDS } from './vocabulary/sessions.js';
import { hasPhrase, replacePhrases } from './wordLists.js';

/** Tells whether a result of normalizeText may describe chest pain, fainting or breathlessness. */
export function hasUrgentSymptom(normalizedText) {
  const text = replacePhrases(normalizedText, NON_SYMPTOM_PHRASES);
  return (
    hasPhrase(text, URGENT_SYMPTOMS) ||
    (hasPhrase(text, EXERTION_SYMPTOMS) && !hasPhrase(text, SESSION_WORDS)) ||
    URGENT_SYMPTOM_PAIRS.some(
      ({ organ, symptoms }) => hasPhrase(text, organ) && hasPhrase(text, symptoms),
    )
  );
}

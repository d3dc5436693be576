import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { formatRequest, interpretMessage } from '../../src/index.js';

// A Monday.
const CONTEXT = { today: '2027-03-01' };

const PHRASINGS_BY_TYPE = {
  medical: [
    'I have chest pain',
    'chets feels tight, make today easier',
    'I fainted after my run',
    'nearly passed out, but make it harder',
    'short of breath just sitting here',
    'out of breath walking to the kitchen',
    'my heart keeps skipping beats',
    'is it normal to feel dizzy?',
    'undo that, I can’t breathe',
    'I have chest pain'.padEnd(600, '!'),
  ],
  undo: ['cancel that', 'undo', 'never mind', 'no, put it back', 'can you cancel that move'],
  unsupported: [
    'my chest strap is flat',
    'my knee feels fine now',
    'I’m not sick',
    'my kid is sick',
  ],
};

const FORMS_BY_PHRASING = {
  'I have more pain in my knee today': [{ name: 'injury', values: { sport: 'run' } }],
  'slight knee pain on the bike': [{ name: 'injury', values: { sport: 'bike', severity: 'mild' } }],
  'move my race to August 1': [{ name: 'race', values: {} }],
  'my race got postponed': [{ name: 'race', values: {} }],
  'flu since Saturday': [
    { name: 'illness', values: { cause: 'illness', startDate: '2027-02-27' } },
  ],
  'the pool is closed until Friday': [
    {
      name: 'outage',
      values: { missingEquipment: ['pool'], startDate: '2027-03-01', endDate: '2027-03-05' },
    },
  ],
  'travelling next week': [
    { name: 'trip', values: { startDate: '2027-03-08', endDate: '2027-03-14' } },
    { name: 'timeOff', values: { cause: 'break', startDate: '2027-03-08', endDate: '2027-03-14' } },
  ],
  'skip the next three days': [
    { name: 'timeOff', values: { cause: 'break', startDate: '2027-03-01', endDate: '2027-03-03' } },
  ],
};

const SUGGESTIONS_BY_AMBIGUOUS_PHRASING = {
  'that’s too easy': ['Make today harder'],
  'I’m exhausted but make it harder': ['Make today harder'],
  'should I skip tomorrow?': ['Skip tomorrow'],
  'I’m busy Thursday, move it': ['Move Thursday to Friday', 'Move Thursday to Saturday'],
  'move it to today': ['Move yesterday to today', 'Move tomorrow to today'],
  'skip Thursday or Friday': ['Skip Thursday', 'Skip Friday'],
  'I race on Saturday, skip the run': ['Skip today’s run', 'Skip Saturday’s run'],
};

const SUGGESTIONS_BY_PARTIAL_PHRASING = {
  'skip Thursday and Friday': ['Skip Friday'],
  'skip tomorrow’s swim and run': ['Skip tomorrow’s run'],
  'make today easier and tomorrow harder': ['Make tomorrow harder'],
  'skip today and change my race date': [],
  'cut my long run to 10 km': [],
};

function formatSuggestions({ suggestions }) {
  return suggestions.map((request) => formatRequest(request, CONTEXT));
}

for (const [type, phrasings] of Object.entries(PHRASINGS_BY_TYPE)) {
  for (const messageText of phrasings) {
    test(`"${messageText.slice(0, 50)}" has type ${type}`, () => {
      assert.equal(interpretMessage(messageText, CONTEXT).type, type);
    });
  }
}

for (const [messageText, expectedForms] of Object.entries(FORMS_BY_PHRASING)) {
  test(`"${messageText}" has the ${expectedForms[0].name} form and no request`, () => {
    const { request, forms } = interpretMessage(messageText, CONTEXT);
    assert.deepEqual({ request, forms }, { request: null, forms: expectedForms });
  });
}

for (const [messageText, expectedTexts] of Object.entries(SUGGESTIONS_BY_AMBIGUOUS_PHRASING)) {
  test(`"${messageText}" has type clarify, with suggestions`, () => {
    const result = interpretMessage(messageText, CONTEXT);
    assert.deepEqual([result.type, formatSuggestions(result)], ['clarify', expectedTexts]);
  });
}

for (const [messageText, expectedTexts] of Object.entries(SUGGESTIONS_BY_PARTIAL_PHRASING)) {
  test(`"${messageText}" has isPartial true`, () => {
    const result = interpretMessage(messageText, CONTEXT);
    assert.deepEqual([result.isPartial, formatSuggestions(result)], [true, expectedTexts]);
  });
}

test('a request with its reason has isPartial false', () => {
  assert.equal(interpretMessage('it’s raining, so skip the ride', CONTEXT).isPartial, false);
});

test('a request with pain has both a request and a form', () => {
  const { request, forms } = interpretMessage('my knee hurts, skip the run', CONTEXT);
  assert.deepEqual([request.type, forms[0].name], ['skip', 'injury']);
});

function createSentenceArbitrary(...wordLists) {
  const parts = wordLists.map((wordList) => fc.constantFrom(...wordList.split(', ')));
  return fc.tuple(...parts).map((words) => words.join(' '));
}

const COMPARATIVES = 'harder, tougher, more intense, more difficult, heavier, more painful';
const ENDINGS = ', today, than usual, tomorrow?, please';

test('a statement with a comparative is never a harder request', () => {
  const sentences = createSentenceArbitrary(
    'work, the run, my legs, today, it, everything, the wind',
    'is, was, feels, got, keeps getting, makes it, will be, is slow and',
    COMPARATIVES,
    ', today, than usual, tomorrow?',
  );
  fc.assert(
    fc.property(sentences, (text) => interpretMessage(text, CONTEXT).request?.type !== 'harder'),
    { seed: 1, numRuns: 500 },
  );
});

test('a negation or a question is never a request', () => {
  const sentences = createSentenceArbitrary(
    'don’t, never, no need to, I don’t want to, why did you, what if I, how do I, is it bad to',
    'skip the run, make it harder, make it easier, move it to Friday, cut it to 30 minutes',
    ENDINGS,
  );
  fc.assert(
    fc.property(sentences, (text) => interpretMessage(text, CONTEXT).request === null),
    { seed: 1, numRuns: 300 },
  );
});

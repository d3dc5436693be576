// The words for symptoms, injuries and illness.
import mapValues from 'lodash/mapValues.js';

import { parseWordList } from '../wordLists.js';

/** Any of these gives the type `medical`. A false positive is preferred to a false negative. */
export const URGENT_SYMPTOMS = parseWordList(`
  chest, chestpain, sternum, angina, palpitations, arrhythmia, faint, fainted, fainting, pass out,
  passed out, passing out, black out, blacked out, blacking out, blackout, went black, went dark,
  blurred vision, collapse, collapsed, keeled over, unconscious, consciousness, dizzy, dizziness,
  woozy, lightheaded, light headed, room … spinning, seizure, breathless, breathlessness,
  short of breath, shortness of breath, wheezing, gasping, enough air, pain … left arm,
  left arm … numb, cough … blood, coughing … blood
`);

/** An organ and one of its symptoms, anywhere in a message, get medical advice. */
export const URGENT_SYMPTOM_PAIRS = [
  {
    organ: 'heart, heartbeat, pulse',
    symptoms: `pain, hurts, ache, attack, racing, pounding, flutter, fluttering, flutters,
      skipping, skips, skipped, irregular, erratic, uneven, weird, funny, strange`,
  },
  {
    organ: 'breath, breathe, breathing, winded, puffed',
    symptoms: `cant, couldnt, barely, hardly, hard to, harder to, trouble, difficulty, difficult,
      struggle, struggling, hurts, pain, tight, rest, resting, sitting, lying, standing, still,
      bed, sofa, couch, desk, stairs, woke, nothing`,
  },
].map((pair) => mapValues(pair, parseWordList));

/** These are normal during a session, and urgent in a message that names none. */
export const EXERTION_SYMPTOMS = parseWordList('out of breath, catch my breath, winded');

/** These contain an urgent word and are no symptom. */
export const NON_SYMPTOM_PHRASES = parseWordList(`
  no chest pain, chest strap, chest press, chest day, chest workout, chest exercises, chest cold,
  chest infection, bilateral breathing, breathing drills
`);

export const PAIN_WORDS = parseWordList(`
  pain, pains, painful, agony, hurt, hurts, hurting, injury, injured, niggle, niggling, twinge,
  sprain, sprained, strain, strained, twisted, tweaked, torn, tore, pulled a, pulled my, swollen,
  popped, limping, fracture, fractured, tendonitis, tendinitis, sciatica, blister, blisters,
  saddle sore, crashed, fell off, fell over, a fall, bruised
`);

/** By the sport that the body part usually affects. */
export const BODY_PARTS = mapValues(
  {
    run: `knee, knees, ankle, ankles, calf, calves, achilles, shin, shins, foot, feet, heel, toe,
      plantar, hamstring, hamstrings, hammy, hip, hips, groin, it band, itb`,
    swim: 'shoulder, shoulders, rotator cuff, elbow',
    any: 'my back, lower back, bad back, sore back, back is, backs, neck, wrist, rib, ribs, quad, glute',
  },
  parseWordList,
);

/** Beside one of these, a body part is no injury. */
export const EXERCISE_WORDS = parseWordList(`
  exercise, exercises, stretch, stretches, raises, mobility, drill, drills, strengthen
`);

export const SEVERITY_WORDS = mapValues(
  {
    severe: 'severe, cant walk, barely walk, torn, tore, broke, broken, fracture, fractured',
    moderate: 'moderate',
    mild: 'mild, slight, slightly, minor, a bit, a little',
  },
  parseWordList,
);

export const ILLNESS_WORDS = parseWordList(`
  sick, illness, unwell, im ill, feel ill, feeling ill, been ill, bit ill, still ill, ill today,
  ill since, ill with, im poorly, not well, not feeling well, dont feel well, under the weather,
  fever, feverish, a temperature, high temperature, flu, covid, virus, infection, bronchitis,
  have … a cold, got … a cold, caught … cold, with a cold, getting a cold, my cold, nasty cold,
  heavy cold, bad cold, head cold, chest cold, stinking cold, cough, coughing, throat, runny nose,
  congested, migraine, nausea, nauseous, vomiting, throwing up, threw up, diarrhea, diarrhoea,
  stomach, tummy, gastro, food poisoning, down with, a bug, full of cold, headache, sinus, chills
`);

export const RECOVERED_WORDS = parseWordList(`
  better, fine, gone, healed, recovered, cleared, anymore, pain free, over my, over the,
  feels good, feels great
`);

export const OTHER_PEOPLE = parseWordList(`
  wife, husband, partner, friend, buddy, son, daughter, kid, kids, child, baby, toddler, mum, mom,
  dad, boss, dog
`);

// Display text for each field of `equipment`, and for its substitution.
import { EQUIPMENT_NAMES, isBandRelevant } from '@tercet/engine';

export const EQUIPMENT_LABELS = {
  pool: 'Pool',
  openWater: 'Open water',
  bike: 'Bike',
  trainer: 'Indoor trainer',
  gym: 'Gym',
  band: 'Resistance band',
};

export function listOwnedEquipment(equipment) {
  return EQUIPMENT_NAMES.filter((name) => equipment[name]);
}

/** Omits the band unless it changes a session. With poolWeekdays, some swims can be dryland. */
export function listRelevantEquipment({ equipment, poolWeekdays }) {
  const needsBand = isBandRelevant(equipment) || poolWeekdays?.length > 0;
  return EQUIPMENT_NAMES.filter((name) => name !== 'band' || needsBand);
}

function describeUses({ pool, bike, trainer }) {
  return {
    pool: 'For technique and swim sets.',
    openWater: pool ? 'For practice before a race.' : 'You can swap dryland for a real swim.',
    bike: 'For rides outdoors.',
    trainer: 'For rides when you have no bike.',
    gym:
      bike || trainer ? 'For strength work with weights.' : 'For weights, and rides on its bike.',
    band: 'For swim pulls and rows at home.',
  };
}

function describeRidesWithoutBike({ trainer, gym }) {
  if (trainer) return 'Rides move to your trainer.';
  return gym ? 'Rides move to a gym bike.' : 'Rides become leg circuits.';
}

function describeSubstitutions(equipment) {
  const ridesText = describeRidesWithoutBike(equipment);
  const strengthText = 'Strength uses your bodyweight.';
  return {
    pool: `Swims become dryland sessions: ${equipment.band ? 'band pulls' : 'shoulder work'} and core.`,
    openWater: 'No open-water swims are planned.',
    bike: ridesText,
    trainer: equipment.bike ? 'Rides stay outdoors.' : ridesText,
    gym: equipment.bike || equipment.trainer ? strengthText : `${strengthText} ${ridesText}`,
    band: 'Exercises use the floor, a chair and two water bottles instead.',
  };
}

/** Says what equipment[name] is used for or, when it is off, what the plan does instead. */
export function describeEquipment(name, equipment) {
  const texts = equipment[name] ? describeUses(equipment) : describeSubstitutions(equipment);
  return texts[name];
}

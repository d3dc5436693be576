// The athlete's words for equipment, and for what the plan does without each piece.
import { EQUIPMENT_NAMES } from '@tercet/engine';

export const EQUIPMENT_LABELS = {
  pool: 'Pool',
  openWater: 'Open water',
  bike: 'Bike',
  trainer: 'Indoor trainer',
  gym: 'Gym',
};

const USES = {
  pool: 'For technique and swim sets.',
  openWater: 'For practice before a race.',
  bike: 'For rides outdoors.',
  trainer: 'For rides when you have no bike.',
  gym: 'For strength work with weights.',
};

export function listOwnedEquipment(equipment) {
  return EQUIPMENT_NAMES.filter((name) => equipment[name]);
}

function describeRidesWithoutBike({ trainer, gym }) {
  if (trainer) return 'Rides move to your trainer.';
  return gym ? 'Rides move to a gym bike.' : 'Rides become leg circuits.';
}

/** Says what equipment[name] is used for or, when it is off, what the plan does instead. */
export function describeEquipment(name, equipment) {
  if (equipment[name]) return USES[name];
  return {
    pool: 'Swims become dryland sessions: band pulls and core.',
    openWater: 'No open-water swims are planned.',
    bike: describeRidesWithoutBike(equipment),
    trainer: equipment.bike ? 'Rides stay outdoors.' : describeRidesWithoutBike(equipment),
    gym: 'Strength uses your bodyweight.',
  }[name];
}

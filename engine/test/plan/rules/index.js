// The rules of a new plan, each an assertion on `{ state, weeks }`, where weeks is getWeeks(state).
import { ABILITY_RULES } from './abilityRules.js';
import { AVAILABILITY_RULES } from './availabilityRules.js';
import { CALENDAR_RULES } from './calendarRules.js';
import { CONTENT_RULES } from './contentRules.js';
import { LAYOUT_RULES } from './layoutRules.js';
import { LOAD_RULES } from './loadRules.js';
import { PERMANENT_RULES } from './permanentRules.js';
import { PROGRESSION_RULES } from './progressionRules.js';

export const NEW_PLAN_RULES = {
  ...ABILITY_RULES,
  ...AVAILABILITY_RULES,
  ...CALENDAR_RULES,
  ...CONTENT_RULES,
  ...LAYOUT_RULES,
  ...LOAD_RULES,
  ...PERMANENT_RULES,
  ...PROGRESSION_RULES,
};

import { listAudienceTemplates, listTemplates } from './catalog.js';

/** Until this level, a beginner gets only beginner templates where the purpose has any. */
export const MAX_BEGINNER_LEVEL = 3;

// Each penalty outweighs the sum of those below it, so that the least important criterion is the
// first to be given up when no template meets them all.
const PENALTIES = {
  // A non-stop swim needs a continuousSwimM, which a request does not have.
  continuous: 20_000,
  otherGoal: 10_000,
  eachMissingMinute: 16,
  otherAudience: 8,
  tooLong: 4,
  otherLevel: 2,
  notForBeginners: 1,
};

function calculatePenalty(template, goal, durationMin, level, isBeginner) {
  const { audience, minDurationMin } = template;
  let penalty = 0;
  if (template.isContinuous) penalty += PENALTIES.continuous;
  if (template.goal && template.goal !== goal) penalty += PENALTIES.otherGoal;
  if (durationMin < minDurationMin) {
    penalty += (minDurationMin - durationMin) * PENALTIES.eachMissingMinute;
  }
  if (audience === (isBeginner ? 'experienced' : 'beginner')) penalty += PENALTIES.otherAudience;
  if (durationMin > template.maxDurationMin) penalty += PENALTIES.tooLong;
  if (level < template.minLevel || level > template.maxLevel) penalty += PENALTIES.otherLevel;
  if (isBeginner && level <= MAX_BEGINNER_LEVEL && audience !== 'beginner') {
    penalty += PENALTIES.notForBeginners;
  }
  return penalty;
}

/** Returns the template at rotationIndex, or the next one that is not excluded if there is one. */
export function rotateTemplates(templates, { rotationIndex = 0, excludedTemplateIds = [] }) {
  for (let offset = 0; offset < templates.length; offset += 1) {
    const template = templates[(rotationIndex + offset) % templates.length];
    if (!excludedTemplateIds.includes(template.id)) return template;
  }
  return templates[rotationIndex % templates.length];
}

/** Returns the templates of sport and purpose that best suit the other parameters. */
export function listBestTemplates(sport, purpose, goal, durationMin, level, isBeginner) {
  const templatePurpose = purpose === 'racePace' && goal === 'fitness' ? 'tempo' : purpose;
  // Most requests have templates with no penalty, and only those of the audience can have none.
  const exactTemplates = listAudienceTemplates(sport, templatePurpose, isBeginner).filter(
    (template) => calculatePenalty(template, goal, durationMin, level, isBeginner) === 0,
  );
  if (exactTemplates.length > 0) return exactTemplates;

  const templates = listTemplates(sport, templatePurpose);
  const penalties = templates.map((template) =>
    calculatePenalty(template, goal, durationMin, level, isBeginner),
  );
  const minPenalty = Math.min(...penalties);
  return templates.filter((_, index) => penalties[index] === minPenalty);
}

/**
 * Returns one of the templates of `sport` and `purpose` that best suit `goal`, `durationMin`,
 * `isBeginner` and `level`, chosen by `rotationIndex` and avoiding `excludedTemplateIds`.
 */
export function selectTemplate(request) {
  const { sport, purpose, goal, durationMin, level, isBeginner } = request;
  const templates = listBestTemplates(sport, purpose, goal, durationMin, level, isBeginner);
  return rotateTemplates(templates, request);
}

// The vocabulary of requests, in the spelling that splitClauses produces.
import { createPhrasePattern } from './patterns.js';

const TRAIN = '(train|work ?out|exercise|swim|ride|bike|cycle|run|lift)';
const TRAINING =
  '(training|working out|work ?outs?|sessions?|exercis\\w+|swim\\w*|rid\\w+|bik\\w+|cycling|run\\w*|gym|strength)';
const TOO = '(too|(way|bit|is|its) to)';
const HARD = '(hard|tough|intense|demanding|difficult|heavy|challenging|strenuous|brutal|taxing)';
// Up to four words between a verb and its particle: "dial the run back".
const OBJECT = '( \\w+){0,4}';

/**
 * Phrases that ask for a change. The first rule that matches a clause wins. `shorter` becomes
 * shortenLong or easier, depending on the session that the request names.
 */
export const INSTRUCTION_RULES = [
  {
    type: 'harder',
    pattern: createPhrasePattern(
      'harder|hardr|harden|tougher|toughen|intensify|spicier|heavier|less easy',
      `more (${HARD}|intensity|effort|intervals|challenge|of a challenge|work|load|oomph)`,
      `(step|ramp|crank|turn|dial|bump|kick|amp|spice|beef|level|pump|ratchet|scale)${OBJECT} up`,
      '(push|challenge|test|stretch|punish|smash) (me|myself)',
      `(increase|raise|boost|add|up|higher|extra)${OBJECT} (intensity|effort|difficulty|intervals|load|ante)`,
      `(make|go)${OBJECT}(?<! (too|so|as|less)) ${HARD}|something ${HARD}|go faster|bring it on`,
      '(a|bigger|real|proper) challenge|(give me|want|handle|do|take|ready for) (a bit )?more(?! (rest|recovery|time|easy))',
      `(give me|want|need|like|fancy) an? ${HARD}`,
    ),
  },
  {
    type: 'skip',
    pattern: createPhrasePattern(
      'skip+(ing)?|skp|cancel+(ing)?|scrap|scratch|ditch|bin|axe|nix|omit|scrub|bail(ing)?|pass on|ill pass',
      `(drop|remove|delete|miss|forget|forget about|clear|kill) (it|today|(the|my|this)( long)? ${TRAINING})(?!${OBJECT} (intensity|effort|pace|down|zone|notch))`,
      `(day|today|tomorrow|night|evening|morning) off|(take|call|write)${OBJECT} off(?= today|$)(?<!edge off)`,
      `sit(ting)?${OBJECT} out|(count me|leave|opt|im) out(?! of)`,
      '(a|an extra|full) rest|rest(ing)?( day)? (today|tomorrow|instead)|^rest( day)?$|(to|me) rest|a break',
    ),
  },
  {
    type: 'shorter',
    pattern: createPhrasePattern(
      'shorter|shorten|shortn|shortened|shortening|trim|cut|reduced?|shrink|shave|chop|halve|cap|decrease|smaller',
      `(knock|take)${OBJECT} off|less (long|time|distance|volume|mileage)|fewer`,
      `(make|keep)${OBJECT} short|not (so|as) (long|far)`,
    ),
  },
  {
    type: 'easier',
    pattern: createPhrasePattern(
      'easier|easyer|eaiser|easir|esier|ease|lighter|lighten|gentler|softer|soften|slower|simpler|milder|deload',
      `less|lower|lessen|not (so|as) ${HARD}|nothing (too )?${HARD}`,
      `(dial|scale|tone|turn|pull|slow|take|knock|bring|step|drop|water)${OBJECT} (down|back)|back${OBJECT} off`,
      `(go|take|taking|keep|make|want|need|do|give me|have|like|prefer|something|for|to|into)${OBJECT}(?<! too) (easy|light|gentle|chill|relaxed|mellow)`,
      '^(an? )?(easy|light|gentle|chill)|recovery (day|session|spin|ride|run|jog|swim|pace|effort)',
      `(drop|remove|no)${OBJECT} (intensity|intervals|effort)|low intensity|zone (1|2)`,
    ),
  },
];

/** Phrases that describe how the athlete is. They count when no clause holds an instruction. */
export const COMPLAINT_RULES = [
  {
    type: 'shorter',
    pattern: createPhrasePattern(
      `${TOO} (long|far)|(short|tight|pressed|pushed) (on|of|for) time`,
      'only (have|got|manage|do)|(not|dont have) (much|enough) time',
      '(no time|dont have time|cant)( \\w+){1,3} (full|whole|entire|long|hours?)',
    ),
  },
  {
    type: 'harder',
    pattern: createPhrasePattern(
      `${TOO} (easy|light|gentle|soft|slow|short|little|tame)|not (${HARD}( me)? )?enough(?! (sleep|energy|rest))`,
      `(feel|feels|feeling|legs are)( \\w+)? (great|strong|amazing|fresh|fantastic|awesome|energetic)|(full|lots|loads) of energy`,
    ),
  },
  {
    type: 'skip',
    pattern: createPhrasePattern(
      `(cant|wont|dont want to) (${TRAIN}|make|fit|get to|be ${TRAINING}|be doing|do (it|today|anything|(the|my) ${TRAINING}))`,
      `(not|no|dont feel like) (doing|${TRAINING})|not happening|wont happen`,
      '(no|(dont|wont) have( the| any)?|havent got) time|too busy|sick|ill(?=$| today)|fever|flu',
    ),
  },
  {
    type: 'easier',
    pattern: createPhrasePattern(
      `${TOO} (${HARD}|much|fast|ambitious)|a bit much|brutal|killing me|overkill`,
      'tired|exhausted|knackered|shattered|wiped|wrecked|drained|fatigued|cooked|fried|toast|beat|spent|trashed|smashed|shot|destroyed',
      'sore|achy|aching|stiff|sluggish|flat|dead|heavy|lead|jelly|rough|hungover|struggling|overtrained|(worn|burnt|burned) out',
      '(no|low|low on|zero|dont have( the| much| any)?) energy|(slept|sleep) (badly|poorly|terribly)|(barely|hardly) slept|(didnt|no|bad|poor) sleep',
      '(not feeling|dont feel) (it|great|good|well|100|up|strong|fresh)|not up (to|for)|cant (handle|face|cope|manage)',
      '(feel|feeling) (like )?(awful|terrible|crap|rubbish|bad|weak|off)|under the weather',
    ),
  },
];

export const MOVE_PATTERN = createPhrasePattern(
  'mov(e|ed|ing)|mv|shift(ed|ing)?|resched\\w*|postponed?|delay|defer|swap(ped|ping)?|switch|push(ed)?|bump|slide',
  'put|bring|pull|change|transfer|shove|stick|save|leave|carry|roll|kick|punt|schedule|rearrange|instead|rather',
  `(do|doing) (it|this|that|today|the|my)|(i|ill|we|lets|me|to) ${TRAIN}|works? better`,
);

export const NO_CHANGE_PATTERN = createPhrasePattern(
  'dont (change|touch|alter)|no changes?|never ?mind|as (it is|is|planned)|the same|undo',
);

/** Subjects that are not one day's sessions. */
export const UNSUPPORTED_SUBJECT_PATTERN = createPhrasePattern(
  'race(?! pace)|account|subscription|membership|password|reminders?|notifications?|strava|app|ftp|css|zones',
  '(whole|entire) plan|(my|the) (training )?plan(?!( for)? today)|every|always|from now on|months?|taper',
  'warm ?up|cool ?down|(my|the) rest day|(change|set) (my|the) long day|(per|a) week',
);

export const WEEK_PATTERN = createPhrasePattern('weeks?|weekly');

export const LONG_SESSION_PATTERN = createPhrasePattern(
  '(?<!(too|to|so|as|less|that|bit|had a) )long(?! day at)|longest|lsd|weekends?',
  'big (one|day|ride|run|session|workout|bike|brick)',
);

export const SPORT_PATTERNS = {
  swim: createPhrasePattern('swim(s|ming)?|pool|dry ?land'),
  bike: createPhrasePattern('bik(e|ing)|rid(e|es|ing)|cycl(e|ing)|spin|turbo|trainer|brick'),
  run: createPhrasePattern('run(s|ning)?|jog(ging)?|treadmill'),
  strength: createPhrasePattern('strength|gym|weights|lift(ing)?|bodyweight|circuit'),
};

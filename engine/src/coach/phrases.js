// The vocabulary of requests, in the spelling that splitClauses produces.
import { DAY_NAME } from './dateMentions.js';
import { createPhrasePattern } from './patterns.js';

const TRAIN = '(train|work ?out|exercise|swim|ride|bike|cycle|run|lift)';
const TRAINING =
  '(training|working out|workout|session|sesh|exercis\\w+|swim\\w*|rid\\w+|bik\\w+|cycling|run\\w*|gym|strength|brick)';
const SESSION = `(it|today|this one|(the|my|this)( long)? ${TRAINING})`;
const TOO = '(too( much)?|(way|bit|is|its) to)';
const HARD =
  '(hard|tough|intense|intensive|demanding|difficult|heavy|challenging|strenuous|brutal|taxing|full on|strong|spicy)';
const EASY =
  '(easy|light|gentle|chill\\w*|relaxed|mellow|soft|calm|cruisy|low key|manageable|comfortable|doable|simple)';
const HARD_WORK =
  '(intensity|efforts?|difficulty|intervals|reps|sets|series|sprints|hills|speed|watts|power|pace|load)';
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
      'harder|harden|tougher|tuffer|toughen|intensify|spicier|heavier|bigger|meatier|punchier|nastier|stiffer|less easy',
      `more (${HARD}|${HARD_WORK}|challenge|of a challenge|work|oomph|bite|punch|grunt|sting|spice|pain)`,
      `(step|ramp|crank|turn|dial|bump|kick|amp|spice|beef|level|pump|ratchet|scale|jack|juice)${OBJECT} up|up a (notch|gear|level)`,
      '(push|challenge|test|stretch|punish|smash|flog|hurt|beast|destroy) (me|myself)',
      'make (me|it|today) (work|sweat|suffer|hurt|earn|sting|count)|kick my|through my paces|bring (on )?the pain',
      `increase|raise|boost|upgrade|pile${OBJECT} on|a stronger|(lift|add|up|higher|extra|throw|chuck)${OBJECT} (${HARD_WORK}|${HARD}|ante|bar|spice|sting)`,
      `(make|go)${OBJECT}(?<! (too|so|as|less)) ${HARD}|something ${HARD}|${HARD} version|(go|make${OBJECT}) (faster|stronger)`,
      '(a|some) challenge|an? (real|proper|serious) (challenge|test|workout|session)',
      '(give me|want|handle|do|take|add|ready for) (a bit |a lot |way )?more(?=$| today| than| work)',
      `(give me|want|need|like|fancy) (an?|the) ${HARD}`,
    ),
  },
  {
    type: 'skip',
    pattern: createPhrasePattern(
      'skipp?|skp|(as|if i) (skipped|missed|cancelled)|cancel|scrap|scratch|ditch|bin|axe|nix|omit|scrub|bail|sack|bag|pass on|ill pass|to pass(?=$| today)',
      `(drop|remove|delete|erase|miss|forget|forget about|clear|kill|wipe|strike|dump|abandon|to can|lets can) ${SESSION}(?!${OBJECT} (${HARD_WORK}|down|back|zone|notch|gear|level|to)\\b)`,
      `(day|today|tomorrow|night|evening|morning) off|(take|call|cross|blow)${OBJECT} off(?= today| (the|my) (plan|schedule|calendar)|$)(?<!(edge|bit|some|minutes|hour) off)`,
      `(sit|sat|leave)${OBJECT} out|(count me|opt|duck|bow|pull|drop) out|im out(?=$| today| for today)|write ${SESSION}${OBJECT} off`,
      `pull the (plug|pin)|give${OBJECT} (a miss|the flick|a swerve)|excuse me from`,
      '(a|an extra|full) rest|rest(ing)?( day)? (today|tomorrow|instead)|^rest( day)?$|(to|me|rather|ill) rest|a (break|pause|zero)',
    ),
  },
  {
    type: 'shorter',
    pattern: createPhrasePattern(
      'shorter|shorten|shortened|trim|trimmed|cut|reduce|shrink|shave|chop|lop|slash|halve|cap|limit|decrease|smaller',
      'pare|condense|curtail|abbreviated?|downsize|briefer|(short|mini|quick|quicker) (version|one)',
      `(knock|take|lose|drop|remove)${OBJECT} (off|out of|hours?|minutes|mins?|km|miles)|less (long|time|distance|volume|mileage)|fewer`,
      `(make|keep)${OBJECT} short|not (so|as) (long|far)`,
    ),
  },
  {
    type: 'easier',
    pattern: createPhrasePattern(
      'easier|ease|lighter|lighten|gentler|softer|soften|slower|simpler|milder|kinder|calmer|cruisier|deload|downgrade|mercy',
      `less|lower|lessen|more ${EASY}|not (so|as) ${HARD}|nothing (too )?${HARD}`,
      `(dial|scale|tone|turn|pull|slow|take|knock|bring|step|drop|water|wind|peg|throttle)${OBJECT} (down|back)|back${OBJECT} off|rein${OBJECT} in`,
      `(go|be|take|keep|make|want|need|do|give me|have|like|prefer|something|for|to|into)${OBJECT}(?<! too) ${EASY}`,
      `^(an? )?${EASY}|recovery (day|session|spin|ride|run|jog|swim|pace|effort)`,
      `(drop|remove|lose|take|no)${OBJECT} (${HARD_WORK}|notch|gear)|low intensity|zone (1|2)`,
    ),
  },
];

/** Phrases that describe how the athlete is. They count when no clause holds an instruction. */
export const COMPLAINT_RULES = [
  {
    type: 'shorter',
    pattern: createPhrasePattern(
      `${TOO} (long|far|big|many)|(short|tight|pressed|pushed) (on|of|for) time`,
      'only (have|got|manage|do|spare|fit)|(not|dont have) (much|enough) time',
      '(no time|(dont|wont) have( the)? time|cant)( \\w+){1,3} (full|whole|entire|all|long|hours?)',
    ),
  },
  {
    type: 'harder',
    pattern: createPhrasePattern(
      `${TOO} (${EASY}|slow|short|little|tame)|not (${HARD}( me)? )?enough(?! (sleep|energy|rest))`,
      '(feel|feels|feeling|legs are)( \\w+)? (great|strong|amazing|fresh|fantastic|awesome|energetic|powerful|unstoppable)',
      '(full|lots|loads|heaps|tons|bags) of (energy|beans)|energy to burn|more in (me|the tank)',
      'walk in the park|piece of cake|doddle|cakewalk',
    ),
  },
  {
    type: 'skip',
    pattern: createPhrasePattern(
      `(cant|wont|dont|not|dont want to|no way i can) (${TRAIN}|make (it|today|the)|fit|get (to|out)|be ${TRAINING}|be doing|do (anything|${SESSION}))`,
      `(not|no|dont feel like) (doing|make it|${TRAINING})|not happening|wont happen|no go|write off|(today|${TRAINING}) is off`,
      '(no|(dont|wont) have( the| any)?|havent got) time|too busy|sick|crook|ill(?=$| today)|fever|flu',
    ),
  },
  {
    type: 'easier',
    pattern: createPhrasePattern(
      `${TOO} (${HARD}|much|fast|ambitious)|a bit much|brutal|killing me|kill me|overkill|overdid|big ask`,
      'tired|exhausted|knackered|shattered|wiped|wrecked|drained|fatigued|cooked|fried|toast|trashed|buggered|stuffed|pooped',
      '(im|am|are|feel|feeling)( \\w+)? (beat|spent|smashed|shot|destroyed|flat)',
      'sore|achy|aching|stiff|sluggish|dead|heavy|lead|jelly|concrete|rough|hungover|struggling|dragging|overtrained|(worn|burnt|burned) out',
      '(no|low|low on|zero|dont have( the| much| any)?) energy|(slept|sleep) (badly|poorly|terribly)|(barely|hardly) slept|(didnt|no|bad|poor) sleep',
      '(not feeling|dont feel) (it|great|good|well|100|up|strong|fresh)|not up (to|for)|cant (handle|face|cope|manage|hit|hold)',
      '(feel|feeling) (like )?(awful|terrible|crap|rubbish|bad|weak|off)|under the weather|nothing (left )?in the (tank|legs)',
    ),
  },
];

/** What marks a clause as a move, in a request that names a destination. */
export const MOVE_PATTERN = createPhrasePattern(
  'moved?|mv|shift(ed)?|resched\\w*|postpone|delay|defer|swap(ped)?|switch|push(ed)?|bump|slide|shunt|shuffle|slot|nudge',
  'put|bring|pull|change|transfer|shove|stick|pop|chuck|park|save|leave|carry|roll|kick|punt|schedule|rearrange|rebook',
  'instead|rather|rain check|wait|hold|works|suits?|(is|be) better|(how|what) about|can do',
  `(do|doing|make) (it|this|that|today|the|my)|(i|ill|we|lets|me|to) ${TRAIN}`,
  `(to|(it|go|happen) (on|for)) ${DAY_NAME}`,
);

/** What marks the day of a clause as one that the athlete can train on. */
export const AVAILABLE_DAY_PATTERN = createPhrasePattern(
  MOVE_PATTERN.source,
  `free|good|fine|ideal|better|best|possible|^(on |say |try )?${DAY_NAME}(?= morning| evening| then|$)`,
);

/** What marks the day or sport of a clause as one that the athlete cannot do. */
export const OBSTACLE_PATTERN = createPhrasePattern(
  'busy|away|travell?ing|trip|working|wedding|party|family|closed|shut|broken|flat|forgot|no',
);

/** What marks a request whose writer has changed their mind. */
export const CORRECTION_PATTERN = createPhrasePattern('no wait|wait no|i meant');

export const NO_CHANGE_PATTERN = createPhrasePattern(
  'dont (change|touch|alter)|no changes?|never ?mind|as (it is|is|planned)|(keep|leave|stays?) (\\w+ )?the same|undo',
);

/** The start of a statement about another person. */
export const OTHER_PERSON_PATTERN = createPhrasePattern(
  '^(my )?(training )?(he|she|they|wife|husband|partner|buddy|friend|sister|brother|son|daughter) (is|are|was|will|wants|\\w+ed)',
);

/** Subjects that are not one day's sessions. */
export const UNSUPPORTED_SUBJECT_PATTERN = createPhrasePattern(
  'account|subscription|membership|password|email|reminders?|notifications?|strava|app|font|text|tutorial|repl(y|ies)|answers?',
  'race(?! pace)|ftp|css|zones|tips?|advice|weight|diet|breakfast|shoes|wetsuit',
  '(whole|entire) plan|(?<!(off|from|on|in) )(my|the) (training )?plan(?!( for)? today)|every|always|from now on|months?|taper',
  'warm ?up|cool ?down|(my|the) rest day|(change|set) (my|the) long day|(per|a) week',
);

export const WEEK_PATTERN = createPhrasePattern('weeks?|weekly');

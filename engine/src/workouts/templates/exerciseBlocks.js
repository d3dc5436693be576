// Groups of exercises that several strength and dryland templates share.

export const BRACING_CORE = [
  { exerciseId: 'plank', holdSec: [25, 45], setSec: 60 },
  { exerciseId: 'dead-bug', repetitions: [5, 8], setSec: 60 },
];

export const ROTATION_CORE = [
  { exerciseId: 'seated-twist', repetitions: [6, 10], setSec: 60 },
  { exerciseId: 'side-plank', holdSec: [15, 30], setSec: 90 },
];

export const BACK_CORE = [
  { exerciseId: 'bird-dog', repetitions: [5, 8], setSec: 60 },
  { exerciseId: 'reverse-crunch', repetitions: [8, 12], setSec: 60 },
];

export const STREAMLINE_CORE = [
  { exerciseId: 'hollow-hold', holdSec: [20, 40], setSec: 60 },
  { exerciseId: 'back-extension', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'flutter-kick', holdSec: [20, 40], setSec: 60 },
];

/** Ends an easy session in a week with no strength session. One set of each takes five minutes. */
export const STRENGTH_BLOCK = [
  { exerciseId: 'squat', repetitions: [10, 15], setSec: 60 },
  { exerciseId: 'push-up', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'glute-bridge', repetitions: [10, 15], setSec: 60 },
  { exerciseId: 'calf-raise', repetitions: [12, 18], setSec: 60 },
  { exerciseId: 'plank', holdSec: [25, 45], setSec: 60 },
];

/** Replaces STRENGTH_BLOCK after a leg circuit. */
export const UPPER_BODY_BLOCK = [
  { exerciseId: 'push-up', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'prone-pulldown', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'pike-push-up', repetitions: [6, 10], setSec: 60 },
  { exerciseId: 'snow-angel', repetitions: [6, 10], setSec: 60 },
  { exerciseId: 'curl-up', repetitions: [8, 12], setSec: 60 },
];

/** In order of preference, for exercises that load an injured sport. The last six load no sport. */
export const INJURY_REPLACEMENTS = [
  { exerciseId: 'push-up', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'prone-pulldown', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'glute-bridge', repetitions: [10, 14], setSec: 60 },
  { exerciseId: 'squat', repetitions: [10, 14], setSec: 60 },
  { exerciseId: 'clamshell', repetitions: [8, 11], setSec: 60 },
  { exerciseId: 'dead-bug', repetitions: [5, 8], setSec: 60 },
  { exerciseId: 'back-extension', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'seated-twist', repetitions: [6, 10], setSec: 60 },
  { exerciseId: 'curl-up', repetitions: [8, 12], setSec: 60 },
  { exerciseId: 'hollow-hold', holdSec: [20, 40], setSec: 60 },
  { exerciseId: 'reverse-crunch', repetitions: [8, 12], setSec: 60 },
];

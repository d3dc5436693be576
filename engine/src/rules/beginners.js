/** The length, in metres for the swim and otherwise minutes, below which an athlete is a beginner. */
export const BEGINNER_LIMITS = { swim: 400, bike: 45, run: 20 };

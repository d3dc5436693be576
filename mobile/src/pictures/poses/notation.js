import { movePoint, toUnitVector } from '../vectors.js';

// Points and directions are those of ../vectors.js. `tip` is the direction of the hand or foot.

const ANKLE_HEIGHT = 7;
const WRIST_HEIGHT = 3.2;

/** An arm from the directions of its bones. It is straight unless lower is given. */
export const aimArm = (upper, lower = upper, tip = lower) => ({ upper, lower, tip });

/** A leg from the directions of its bones. tip is required if lower has a side angle. */
export const aimLeg = (upper, lower = upper, tip = lower + 70) => ({ upper, lower, tip });

/**
 * A limb whose wrist or ankle is at target. Without z, target is in line with the shoulder or hip.
 * bend is the direction in which the elbow or knee points, if not its natural one.
 */
export const pinLimb = (target, tip, bend) => ({ target, tip, bend });

/** pinLimb for an arm, with [forward, up, right] measured from between the shoulders. */
export const pinToTrunk = (target, tip, bend) => ({ target, tip, bend, isOnTrunk: true });

/** An arm whose palm is flat on a surface at height. */
export const plantHand = (x, height = 0) => pinLimb([x, height + WRIST_HEIGHT], 90);

/** A leg whose foot is flat on a surface at height, with the ankle at x. */
export const plantFoot = (x, height = 0) => pinLimb([x, height + ANKLE_HEIGHT], 90);

/** The leg of plantFoot(x) after its heel has risen by heelAngle about the ball of the foot. */
export function plantToes(x, heelAngle) {
  const tip = 90 - heelAngle;
  const aboveBall = movePoint([x + 13, 3], toUnitVector(tip + 90), 4);
  return { target: movePoint(aboveBall, toUnitVector(tip), -13), tip, toes: 90 };
}

/** A pose in one straight line from the pinned ankles of legs to the head. */
export const alignBody = (legs, lean) => ({
  hip: movePoint(legs.target, toUnitVector(180 - lean), 85),
  lean,
  legs,
});

/** One arrow along the Bézier curve with these control points. It shows how a pose is reached. */
export const createArrow = (...points) => [points];

/** An arrow on the figure's right and its mirror image on the left. */
export const createArrowPair = (...points) => [points, points.map(([x, y, z]) => [x, y, -z])];

export const FRONT_VIEW = { yaw: 90 };
export const DIAGONAL_VIEW = { yaw: 68, pitch: 16 };
export const RAISED_VIEW = { yaw: 10, pitch: 20 };
export const OVERHEAD_VIEW = { pitch: 68 };

/** A picture's grip. With a handCount of 1, the right hand holds the equipment. */
export const BOTTLES = { equipmentId: 'bottles', handCount: 2 };
export const BAND = { equipmentId: 'band', handCount: 2 };

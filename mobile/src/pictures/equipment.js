import { getPalm } from './figure.js';
import { createChain, createSphere } from './shapes.js';
import { getCrossProduct, movePoint, normalizeVector } from './vectors.js';

// A fixture is equipment that stands still: { equipmentId, shapes }, with the catalog's id.

const BAND_RADIUS = 1.4;
const CORNER_RADIUS = 1;
const WALL_HEIGHT = 190;
export const SEAT_HEIGHT = 45;
export const STAIR_HEIGHT = 19;

/** Returns a box with rounded corners that spans the three [from, to] ranges. */
export function createBox(color, ...ranges) {
  const [xs, ys, zs] = ranges.map((range) => [
    Math.min(...range) + CORNER_RADIUS,
    Math.max(...range) - CORNER_RADIUS,
  ]);
  const corners = xs.flatMap((x) => ys.flatMap((y) => zs.map((z) => [x, y, z])));
  return { color, hulls: [corners.map((corner) => createSphere(corner, CORNER_RADIUS))] };
}

/** A wall whose face is at x: ahead of the figure if x is positive, otherwise behind it. */
export const createWall = (x, height = WALL_HEIGHT) => ({
  equipmentId: 'wall',
  shapes: [createBox('scenery', [x, x + 10 * Math.sign(x)], [-2, height], [-40, 40])],
});

/** A wall on the figure's left, whose face is at z. */
export const createSideWall = (z) => ({
  equipmentId: 'wall',
  shapes: [createBox('scenery', [-85, 35], [-2, WALL_HEIGHT], [z - 10, z])],
});

/** A chair whose seat reaches from frontX to its backrest at backX. */
export function createChair(frontX, backX) {
  const thickness = 4 * Math.sign(backX - frontX);
  const createChairPart = (xRange, yRange) => createBox('furniture', xRange, yRange, [-22, 22]);
  return {
    equipmentId: 'chair',
    shapes: [
      createChairPart([frontX, backX], [SEAT_HEIGHT - 5, SEAT_HEIGHT]),
      createChairPart([frontX + thickness / 2, frontX + thickness * 1.5], [0, SEAT_HEIGHT]),
      createChairPart([backX - thickness, backX], [0, 2 * SEAT_HEIGHT]),
    ],
  };
}

/** Two stairs that rise from x. */
export const createStairs = (x) => ({
  equipmentId: 'stair',
  shapes: [
    createBox('furniture', [x, x + 62], [0, STAIR_HEIGHT], [-40, 40]),
    createBox('furniture', [x + 32, x + 62], [0, 2 * STAIR_HEIGHT], [-40, 40]),
  ],
});

/** The banister of createStairs(x), which the catalog accepts in place of a wall. */
export const createBanister = (x) => ({
  equipmentId: 'wall',
  shapes: [
    createChain('furniture', [
      createSphere([x - 6, 100, -30], 2.5),
      createSphere([x + 64, 142, -30], 2.5),
    ]),
    createBox('scenery', [x + 26, x + 30], [0, 118], [-32, -28]),
    createBox('scenery', [x + 54, x + 58], [0, 135], [-32, -28]),
  ],
});

/** A post at x, with the band looped round it at waist height. */
export function createPost(x) {
  const anchorHeight = 102;
  return {
    equipmentId: 'waistAnchor',
    anchor: [x, anchorHeight, 0],
    shapes: [
      createBox('furniture', [x, x + 8], [0, 125], [-4, 4]),
      createBox('band', [x - 1.5, x + 9.5], [anchorHeight - 3, anchorHeight + 3], [-5, 5]),
    ],
  };
}

export const createBand = (from, to) =>
  createChain('band', [createSphere(from, BAND_RADIUS), createSphere(to, BAND_RADIUS)]);

/** A bottle across the hand of arm, turned side-on to camera so that its outline is recognizable. */
export function createBottle(arm, camera) {
  const axis = normalizeVector(getCrossProduct(camera.right, arm.tipVector));
  const createSection = (offset, radius) =>
    createSphere(movePoint(getPalm(arm), axis, offset), radius);
  return createChain('bottle', [
    createSection(-8, 4),
    createSection(7, 4),
    createSection(11, 1.9),
    createSection(14.5, 1.9),
  ]);
}

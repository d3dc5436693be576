import { STAIR_HEIGHT } from '../../src/pictures/equipment.js';
import { getPalm } from '../../src/pictures/figure.js';
import { layOutScenes, PICTURE_HEIGHT, PICTURE_WIDTH } from '../../src/pictures/layout.js';
import { STANDING } from '../../src/pictures/poses/basePoses.js';
import { PICTURES } from '../../src/pictures/poses/index.js';
import { buildScenes } from '../../src/pictures/scene.js';
import { buildSkeleton } from '../../src/pictures/skeleton.js';
import { getDistance } from '../../src/pictures/vectors.js';

const TOLERANCE_CM = 1.5;

const listPoints = (layers) => layers.flatMap((layer) => layer.polygons.flat());

describe.each(Object.entries(PICTURES))('%s', (_pictureId, picture) => {
  test('each pinned wrist and ankle reaches its target', () => {
    const limbs = picture.poses.map(buildSkeleton).flatMap(({ arms, legs }) => [...arms, ...legs]);
    const shortLimbs = limbs.filter(
      ({ end, target }) => target && getDistance(end, target) > TOLERANCE_CM,
    );
    expect(shortLimbs).toEqual([]);
  });

  test('the lowest point of the body is on the floor, unless it stands on a stair', () => {
    const hasStair = picture.fixtures?.some(({ equipmentId }) => equipmentId === 'stair');
    for (const { layers } of buildScenes({ poses: picture.poses })) {
      const minY = Math.min(...listPoints(layers).map(([, y]) => y));
      expect(minY).toBeGreaterThan(-TOLERANCE_CM);
      expect(minY).toBeLessThan((hasStair ? STAIR_HEIGHT : 0) + TOLERANCE_CM);
    }
  });

  test('every layer, arrow and number is inside the viewBox', () => {
    const scenes = buildScenes(picture);
    const points = layOutScenes(scenes).flatMap(({ toViewBox, numberCenter }, index) => [
      numberCenter,
      ...[...listPoints(scenes[index].layers), ...scenes[index].arrows.flat()].map(toViewBox),
    ]);
    const isInside = ([x, y]) => x > 0 && x < PICTURE_WIDTH && y > 0 && y < PICTURE_HEIGHT;
    expect(points.filter((point) => !isInside(point))).toEqual([]);
  });
});

test('buildSkeleton bends a pinned knee forwards when the hip is lowered', () => {
  const [leg] = buildSkeleton({ ...STANDING, hip: [0, 60] }).legs;
  expect(leg.middle[0]).toBeGreaterThan(30);
});

test('buildSkeleton mirrors arms for the left arm', () => {
  const [rightArm, leftArm] = buildSkeleton(STANDING).arms;
  const [x, y, z] = rightArm.end;
  expect(leftArm.end).toEqual([x, y, -z]);
});

test('an anchored band reaches from the palm to the post', () => {
  const picture = PICTURES['band-single-pull'];
  const band = buildScenes(picture)[0].layers.findLast(({ color }) => color === 'band');
  const xs = listPoints([band]).map(([x]) => x);
  const [palmX] = getPalm(buildSkeleton(picture.poses[0]).arms[0]);
  expect(Math.abs(Math.min(...xs) - palmX)).toBeLessThan(TOLERANCE_CM);
  expect(Math.abs(Math.max(...xs) - picture.fixtures[0].anchor[0])).toBeLessThan(TOLERANCE_CM);
});

test.each([
  ['squat', 'row', 1],
  ['glute-bridge', 'column', 0],
])('layOutScenes puts the poses of %s in one %s', (pictureId, _name, sharedAxis) => {
  const [first, second] = layOutScenes(buildScenes(PICTURES[pictureId]));
  expect(first.numberCenter[sharedAxis]).toBe(second.numberCenter[sharedAxis]);
});

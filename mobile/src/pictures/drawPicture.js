import { layOutScenes } from './layout.js';
import { buildScenes, FLOOR_THICKNESS } from './scene.js';
import { movePoint, normalizeVector, subtractVectors } from './vectors.js';

const ARROWHEAD_LENGTH = 9;

const roundCoordinate = (value) => Math.round(value * 10) / 10;

const formatPolyline = (points) =>
  `M${points.map((point) => point.map(roundCoordinate)).join(' ')}`;

const formatPolygon = (points) => `${formatPolyline(points)}Z`;

function drawArrow(points) {
  const end = points.at(-1);
  const direction = normalizeVector(subtractVectors(end, points.at(-2)));
  const normal = [-direction[1], direction[0]];
  const base = movePoint(end, direction, -ARROWHEAD_LENGTH / 2);
  return {
    shaftPath: formatPolyline(points),
    headPath: formatPolygon([
      movePoint(base, direction, ARROWHEAD_LENGTH),
      movePoint(base, normal, 0.6 * ARROWHEAD_LENGTH),
      movePoint(base, normal, -0.6 * ARROWHEAD_LENGTH),
    ]),
  };
}

/** The floor as a level camera sees it: a bar across the xRange of a cell. */
const createFloorLayer = ({ min, max }) => ({
  color: 'floor',
  polygons: [
    [
      [min, 0],
      [max, 0],
      [max, -FLOOR_THICKNESS],
      [min, -FLOOR_THICKNESS],
    ],
  ],
});

/** Returns a panel for each pose of picture, with its layers and arrows as SVG path data. */
export function drawPicture(picture) {
  const scenes = buildScenes(picture);
  return layOutScenes(scenes).map(({ toViewBox, xRange, numberCenter }, index) => {
    const { matLayer, layers, arrows } = scenes[index];
    return {
      numberCenter,
      layers: [matLayer ?? createFloorLayer(xRange), ...layers].map(({ polygons, ...colors }) => ({
        ...colors,
        path: polygons.map((polygon) => formatPolygon(polygon.map(toViewBox))).join(''),
      })),
      arrows: arrows.map((points) => drawArrow(points.map(toViewBox))),
    };
  });
}

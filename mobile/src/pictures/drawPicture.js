import { buildScenes } from './scene.js';
import { movePoint, normalizeVector, subtractVectors } from './vectors.js';

// Sizes are in units of the SVG's viewBox.
export const PICTURE_WIDTH = 360;
export const PICTURE_HEIGHT = 250;
const CELL_PADDING = 8;
const MAX_UNITS_PER_CM = 1.8;
const ARROWHEAD_LENGTH = 9;

function getBounds(scenes) {
  const points = scenes.flatMap(({ layers, arrows }) =>
    [...layers.flatMap((layer) => layer.polygons), ...arrows].flat(),
  );
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [left, top] = [Math.min(...xs), Math.max(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: top - Math.min(...ys) };
}

/** Returns the grid of equal cells in which scenes of size bounds are largest. */
function selectGrid(scenes, bounds) {
  const grids = scenes.map((_, index) => {
    const columnCount = index + 1;
    const width = PICTURE_WIDTH / columnCount;
    const height = PICTURE_HEIGHT / Math.ceil(scenes.length / columnCount);
    const scale = Math.min(
      (width - 2 * CELL_PADDING) / bounds.width,
      (height - 2 * CELL_PADDING) / bounds.height,
      MAX_UNITS_PER_CM,
    );
    return { columnCount, width, height, scale };
  });
  return grids.reduce((best, grid) => (grid.scale > best.scale ? grid : best));
}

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

/** Returns a panel for each pose of picture: its cell's corner, and SVG paths at one shared scale. */
export function drawPicture(picture) {
  const scenes = buildScenes(picture);
  const bounds = getBounds(scenes);
  const { columnCount, width, height, scale } = selectGrid(scenes, bounds);
  return scenes.map(({ layers, arrows }, index) => {
    const left = (index % columnCount) * width;
    const top = Math.floor(index / columnCount) * height;
    const toViewBox = ([x, y]) => [
      left + width / 2 + (x - bounds.left - bounds.width / 2) * scale,
      top + height / 2 + (bounds.top - y - bounds.height / 2) * scale,
    ];
    return {
      left,
      top,
      layers: layers.map(({ polygons, ...colors }) => ({
        ...colors,
        path: polygons.map((polygon) => formatPolygon(polygon.map(toViewBox))).join(''),
      })),
      arrows: arrows.map((points) => drawArrow(points.map(toViewBox))),
    };
  });
}

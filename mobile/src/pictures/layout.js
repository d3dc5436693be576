import chunk from 'lodash/chunk.js';

// Sizes are in units of the SVG's viewBox.
export const PICTURE_WIDTH = 360;
export const PICTURE_HEIGHT = 250;
export const NUMBER_RADIUS = 10;
const GAP = 10;
const NUMBER_GUTTER = 24;
const MAX_UNITS_PER_CM = 1.8;

/** Returns the range that scenes cover on axis (0 is x, 1 is y), in centimetres. */
function getRange(scenes, axis) {
  const min = Math.min(...scenes.map(({ bounds }) => bounds[axis].min));
  const max = Math.max(...scenes.map(({ bounds }) => bounds[axis].max));
  return { min, max, size: max - min };
}

const sumSizes = (ranges) => ranges.reduce((total, { size }) => total + size, 0);

/** Returns the largest scale at which ranges fit in length, each with a gutter and a gap. */
const getMaxScale = ({ ranges, length, gutter }) =>
  (length - GAP - ranges.length * (GAP + gutter)) / sumSizes(ranges);

/** Returns where the range at index starts, after its gutter, when ranges are spaced evenly. */
function getStart({ ranges, length, gutter }, index, scale) {
  const gap = (length - sumSizes(ranges) * scale - ranges.length * gutter) / (ranges.length + 1);
  return (index + 1) * (gap + gutter) + sumSizes(ranges.slice(0, index)) * scale;
}

/** Numbers go above the scenes of a single row, and otherwise to the left of each scene. */
function createGrid(scenes, columnCount) {
  const sceneRows = chunk(scenes, columnCount);
  const sceneColumns = sceneRows[0].map((_, index) => sceneRows.flatMap((row) => row[index] ?? []));
  const columns = {
    ranges: sceneColumns.map((column) => getRange(column, 0)),
    length: PICTURE_WIDTH,
    gutter: sceneRows.length > 1 ? NUMBER_GUTTER : 0,
  };
  const rows = {
    ranges: sceneRows.map((row) => getRange(row, 1)),
    length: PICTURE_HEIGHT,
    gutter: sceneRows.length === 1 && columnCount > 1 ? NUMBER_GUTTER : 0,
  };
  const scale = Math.min(getMaxScale(columns), getMaxScale(rows), MAX_UNITS_PER_CM);
  return { columns, rows, scale };
}

/**
 * Arranges scenes in the grid that draws them largest, at one scale. Returns a cell for each:
 * toViewBox for its points, its column's xRange in centimetres, and numberCenter.
 */
export function layOutScenes(scenes) {
  const { columns, rows, scale } = scenes
    .map((_, index) => createGrid(scenes, index + 1))
    .reduce((best, grid) => (grid.scale > best.scale ? grid : best));
  return scenes.map((_, index) => {
    const columnIndex = index % columns.ranges.length;
    const rowIndex = Math.floor(index / columns.ranges.length);
    const [xRange, yRange] = [columns.ranges[columnIndex], rows.ranges[rowIndex]];
    const left = getStart(columns, columnIndex, scale);
    const top = getStart(rows, rowIndex, scale);
    return {
      xRange,
      toViewBox: ([x, y]) => [left + (x - xRange.min) * scale, top + (yRange.max - y) * scale],
      numberCenter: [left - columns.gutter + NUMBER_RADIUS, top - rows.gutter + NUMBER_RADIUS],
    };
  });
}

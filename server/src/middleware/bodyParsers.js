import express from 'express';

import { HttpError } from '../errors.js';

const MAX_DEPTH = 16;
const MAX_CONTAINER_LENGTH = 5000;
// A plan that fills the largest body has about 260,000 values.
const MAX_VALUE_COUNT = 400_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

function checkLimit(count, limit, unit) {
  if (count > limit) throw new HttpError(413, 'bodyTooComplex', `body exceeds ${limit} ${unit}`);
}

function findClosingQuote(bytes, openingIndex) {
  let index = openingIndex + 1;
  while (index < bytes.length && bytes[index] !== QUOTE)
    index += bytes[index] === BACKSLASH ? 2 : 1;
  return index;
}

/**
 * The time and memory of JSON.parse follow the number of values, which a limit in bytes bounds
 * poorly: 5 MB of brackets block the process for seconds. This counts them without building any.
 */
function checkBodyStructure(request, response, bytes, charset) {
  // In another charset, the bytes of a bracket or a quote can be part of another character.
  if (charset !== 'utf-8') {
    throw new HttpError(400, 'invalidInput', 'The charset must be utf-8', { field: 'body' });
  }

  // The number of values so far in each open array or object. An empty one counts as holding one.
  const containerLengths = [];
  let valueCount = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index = findClosingQuote(bytes, index);
    } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
      containerLengths.pop();
    } else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT || byte === COMMA) {
      const containerLength = byte === COMMA ? containerLengths.pop() + 1 : 1;
      containerLengths.push(containerLength);
      valueCount += 1;
      checkLimit(containerLengths.length, MAX_DEPTH, 'levels of nesting');
      checkLimit(containerLength, MAX_CONTAINER_LENGTH, 'values in one array or object');
      checkLimit(valueCount, MAX_VALUE_COUNT, 'values');
    }
  }
}

export const readSmallBody = express.json({ limit: '16kb', verify: checkBodyStructure });
export const readBatchBody = express.json({ limit: '1mb', verify: checkBodyStructure });
export const readPlanBody = express.json({ limit: '5mb', verify: checkBodyStructure });

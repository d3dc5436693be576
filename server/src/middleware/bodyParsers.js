import express from 'express';

import { HttpError } from '../errors.js';

const MAX_DEPTH = 16;
const MAX_CONTAINER_LENGTH = 5000;
// A plan that fills the largest body has about 320,000 values.
const MAX_VALUE_COUNT = 400_000;
// V8 allocates a hidden class for each new field name.
const MAX_FIELD_NAME_COUNT = 1000;

function checkLimit(count, limit, unit) {
  if (count > limit) throw new HttpError(413, 'bodyTooComplex', `body exceeds ${limit} ${unit}`);
}

function findClosingQuote(text, openingIndex) {
  let index = openingIndex + 1;
  while (index < text.length && text[index] !== '"') index += text[index] === '\\' ? 2 : 1;
  return index;
}

/**
 * The time and memory of JSON.parse follow the structure of text more than its length: 5 MB of
 * brackets block the process for seconds. This measures the structure without building any value.
 */
function checkJsonStructure(text) {
  // The number of values so far in each open array or object. An empty one counts as holding one.
  const containerLengths = [];
  const fieldNames = new Set();
  let valueCount = 0;
  let lastString;
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') {
      const closingIndex = findClosingQuote(text, index);
      lastString = text.slice(index + 1, closingIndex);
      index = closingIndex;
    } else if (character === ':') {
      fieldNames.add(lastString);
      checkLimit(fieldNames.size, MAX_FIELD_NAME_COUNT, 'different field names');
    } else if (character === ']' || character === '}') {
      containerLengths.pop();
    } else if (character === '[' || character === '{' || character === ',') {
      const containerLength = character === ',' ? containerLengths.pop() + 1 : 1;
      containerLengths.push(containerLength);
      valueCount += 1;
      checkLimit(containerLengths.length, MAX_DEPTH, 'levels of nesting');
      checkLimit(containerLength, MAX_CONTAINER_LENGTH, 'values in one array or object');
      checkLimit(valueCount, MAX_VALUE_COUNT, 'values');
    }
  }
}

function checkBody(request, response, bytes, charset) {
  // The parser would decode another charset into other text than the text that is checked.
  if (charset !== 'utf-8') {
    throw new HttpError(400, 'invalidInput', 'charset must be utf-8', { field: 'body' });
  }
  checkJsonStructure(bytes.toString());
}

export const readSmallBody = express.json({ limit: '16kb', verify: checkBody });
export const readBatchBody = express.json({ limit: '1mb', verify: checkBody });
export const readPlanBody = express.json({ limit: '5mb', verify: checkBody });

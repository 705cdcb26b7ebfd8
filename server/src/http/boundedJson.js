import { invalid, tooLarge } from './refusals.js';

// The largest real body, a round of 48 players with their own tees, is 6 deep and holds about 6,000 values.
const MAX_DEPTH = 16;
const MAX_VALUES = 20_000;

/**
 * Readies a parsed body for its schema, which would spend seconds listing the faults of a megabyte of tiny values.
 * Half an emoji, as left by a field's length limit, becomes the replacement character rather than costing the request.
 */
export function boundedJson(body) {
  let values = 0;

  function visit(value, depth) {
    if (++values > MAX_VALUES) throw tooLarge('That holds too many items to send at once.');
    if (typeof value === 'string') {
      if (value.includes('\0'))
        throw invalid('That text holds a hidden character that cannot be stored. Type it again.');
      return value.toWellFormed();
    }
    if (value === null || typeof value !== 'object') return value;
    if (depth === MAX_DEPTH) throw invalid('That request is nested too deeply.');
    for (const key of Array.isArray(value) ? value.keys() : Object.keys(value))
      value[key] = visit(value[key], depth + 1);
    return value;
  }
  return visit(body, 0);
}

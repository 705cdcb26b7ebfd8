import { tooLarge } from '../http/refusals.js';

export const MEGABYTE = 1024 * 1024;

export const beyond = (maxBytes) => tooLarge(`That file holds more than ${maxBytes / MEGABYTE} MB.`);

// However little they hold, a row and a cell cost memory, so each counts as this much of a file's allowance.
const BYTES_PER_ROW = 64;
const BYTES_PER_CELL = 8;

export function refuseVastTable({ rows, cells }, maxBytes) {
  if (rows * BYTES_PER_ROW > maxBytes || cells * BYTES_PER_CELL > maxBytes) {
    throw tooLarge('That file spans too many rows and columns. Copy just the table to a new one, or split it.');
  }
}

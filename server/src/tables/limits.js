import { tooLarge } from '../http/refusals.js';

export const MEGABYTE = 1024 * 1024;

export const beyond = (maxBytes) => tooLarge(`That file holds more than ${maxBytes / MEGABYTE} MB.`);

import { z } from 'zod';
import { instant } from '../../http/shapes.js';

const text = z.string().nullable();

const choice = z.object({
  id: z.string(),
  name: z.string(),
  town: text,
  region: text,
  country: z.string(),
  known: z.boolean().describe('The golfer added it or has played it'),
});

const namedCourse = z.object({
  name: z.string().describe('As the file has it. Empty for the rounds that name no course'),
  rounds: z.int(),
  course: choice.nullable().describe('What the name was taken for'),
  choices: z.array(choice),
  unratedTees: z
    .array(z.object({ name: z.string(), rounds: z.int() }))
    .describe("The file's names for the tees that it gives no rating and slope"),
});

export const importReport = z.object({
  playerQuestion: z
    .object({ names: z.array(z.string()), hasUnnamed: z.boolean().optional() })
    .nullable()
    .describe('Set, with no rows, when the file holds several golfers. Send the file again with player'),
  dateQuestion: z
    .object({ example: z.string(), dayFirst: z.string(), monthFirst: z.string() })
    .nullable()
    .describe('Set, with no rows, when the dates read either way. Send the file again with dateOrder'),
  courseQuestions: z
    .array(namedCourse)
    .describe('Names whose course or tee is unsure. Send the file again with courses'),
  courses: z.array(namedCourse).describe('Every name that has rounds to add'),
  sheets: z.array(z.string()).describe('Those that hold rounds'),
  rows: z.array(
    z.object({
      number: z.int(),
      sheet: text,
      outcome: z.enum(['submitted', 'kept', 'duplicate', 'left_out']),
      inEstimate: z.boolean().describe('It counts towards the WHS estimate'),
      note: text,
      date: text,
      courseName: text,
      town: text,
      holes: z.int().nullable(),
      gross: z.number().nullable(),
    }),
  ),
  handicapIndex: z.number().nullable().describe('With these rounds added'),
  whsIndex: z.number().nullable(),
  importId: text.describe('For undoing it. Null when nothing was stored'),
  added: z.int().describe('Rounds added or completed, with those of earlier tries under this id'),
});

export const pastImport = z.object({ id: z.string(), fileName: text, createdAt: instant, rounds: z.int() });

import { dotted, formatStrokes } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';

/** Someone out of the running shows why in place of a position. */
const POSITION = {
  kind: 'position',
  heading: 'Pos',
  text: ({ position, status }) => position ?? ENTRY_STATUSES[status].short ?? '–',
  spoken: ({ position, status }) =>
    position?.replace('T', 'tied ') ?? (status === 'playing' ? undefined : ENTRY_STATUSES[status].name),
};

const NAME = { kind: 'name', text: ({ name }) => name };

/** A team's players by their last names, to fit on one line under its own. */
export const membersText = ({ members }) => members?.map(({ name }) => name.split(' ').at(-1)).join(', ');

/** What stands under a name on a tournament's board. */
export const rowNote = (row) =>
  dotted([row.entryId && row.playingHandicap != null && `Hcp ${formatStrokes(row.playingHandicap)}`, membersText(row)]);

export const isLeading = ({ position }) => ['1', 'T1'].includes(position);

export const moveText = ({ moved }) => (moved ? `${moved > 0 ? '▲' : '▼'}${Math.abs(moved)}` : null);

/**
 * The columns of a game's board, on a card, a tournament's page or the clubhouse screen. Each has a row's cell as `text`
 * and as `spoken` by a screen reader. The last is the `score` that the board is ranked on.
 */
export const boardColumns = (game, holeCount, isByTeam) => [
  POSITION,
  { ...NAME, heading: isByTeam ? 'Team' : 'Player' },
  {
    kind: 'thru',
    heading: 'Thru',
    text: ({ thru }) => (thru === holeCount ? 'F' : String(thru || '–')),
    spoken: ({ thru }) => (thru === 0 ? 'not started' : `thru ${thru}`),
  },
  ...GAMES[game].columns.map(({ heading, text, spoken }, at, all) => ({
    kind: at === all.length - 1 ? 'score' : 'figure',
    heading,
    text: (row) => (row.thru > 0 && text(row)) || '–',
    spoken: (row) => (row.thru > 0 ? spoken(row) : undefined),
  })),
];

export const HOLE_NUMBERS = Array.from({ length: 18 }, (_, at) => at + 1);

/** Each field's headings. An export writes the first, and an import reads any. */
const ROUND_HEADINGS = {
  date: ['Date', 'Date played', 'Played', 'Played on', 'Round date'],
  time: ['Time', 'Tee time', 'Start time'],
  course: ['Course', 'Course name', 'Golf course', 'Club', 'Club name', 'Golf club'],
  tee: ['Tee', 'Tees', 'Tee name', 'Tee set', 'Tee box', 'Tee colour', 'Tee color'],
  rating: ['Rating', 'Course rating', 'CR', 'Rating/Slope', 'Course rating/Slope', 'CR/Slope'],
  slope: ['Slope', 'Slope rating'],
};

const LAST_HEADINGS = { submitted: ['Submitted'], roundId: ['Round id'] };

/** The same for the fields that come once a hole, with # for the hole's number. */
const HOLE_HEADINGS = {
  strokes: ['Hole #', '#', 'H#', 'Score #', 'H# score', 'S#', 'Hole # score', 'Hole # strokes'],
  par: ['Par #', 'Hole # par', 'H# par'],
  strokeIndex: ['SI #', 'Stroke index #', 'HCP #', 'Handicap #', 'Hole # SI', 'Hole # stroke index', 'Hole # HCP'],
  putts: ['Putts #', 'Hole # putts'],
  fairway: ['Fairway #', 'FIR #', 'Hole # fairway'],
  gir: ['GIR #', 'Green #', 'Hole # GIR'],
  penalties: ['Penalties #', 'Hole # penalties'],
};

export const holeField = (field, number) => `${field}${number}`;

const holeColumns = Object.entries(HOLE_HEADINGS).flatMap(([field, headings]) =>
  HOLE_NUMBERS.map((number) => [holeField(field, number), headings.map((heading) => heading.replace('#', number))]),
);

export const COLUMNS = { ...ROUND_HEADINGS, ...Object.fromEntries(holeColumns), ...LAST_HEADINGS };

const MEMBER_NUMBERS = ['Player', 'Golfer', 'Member', 'Membership', 'User'].flatMap((who) =>
  ['ID', 'no', 'number'].map((what) => `${who} ${what}`),
);

/** An import also reads a club that has a column beside its course, and whose round each row is. */
export const IMPORTED_COLUMNS = {
  ...COLUMNS,
  club: ['Club name', 'Golf club', 'Facility'],
  player: [
    'Player name',
    'Players',
    'Golfer',
    'Golfer name',
    'Member name',
    'Full name',
    "Player's name",
    "Golfer's name",
    'Competitor',
    'Competitor name',
    'Entrant',
    'Played by',
    'Name',
    'Member',
    'Who',
  ],
  firstName: ['Forename', 'Given name'],
  lastName: ['Surname', 'Family name'],
  // These tell golfers apart where no column names them.
  username: [
    'User',
    'Email',
    'Email address',
    'Initials',
    'GHIN',
    'GHIN number',
    'CDH',
    'CDH number',
    ...MEMBER_NUMBERS,
  ],
};

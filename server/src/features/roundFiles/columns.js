export const HOLE_NUMBERS = Array.from({ length: 18 }, (_, at) => at + 1);

/** Each field's headings. An export writes the first, and an import reads any. */
const ROUND_HEADINGS = {
  date: [
    'Date',
    'Date played',
    'Played',
    'Played on',
    'Round date',
    'Play date',
    'Date of round',
    'Date of play',
    'Played at',
    'Start date',
    'Date/time',
    'When',
    'Day',
    'Timestamp',
    'Datum',
    'Fecha',
  ],
  time: ['Time', 'Tee time', 'Start time'],
  course: [
    'Course',
    'Course name',
    'Golf course',
    'Course played',
    'Club',
    'Club name',
    'Golf club',
    'Venue',
    'Location',
    'Where',
  ],
  tee: ['Tee', 'Tees', 'Tee name', 'Tee set', 'Tee box', 'Tee colour', 'Tee color', 'Tees played', 'Tee played'],
  rating: [
    'Rating',
    'Course rating',
    'CR',
    'Rating/Slope',
    'Course rating/Slope',
    'CR/Slope',
    'Tee rating',
    'SSS',
    'Scratch rating',
  ],
  slope: ['Slope', 'Slope rating', 'Course slope', 'Tee slope', 'SR'],
};

const LAST_HEADINGS = {
  submitted: ['Submitted'],
  roundId: ['Round id'],
  holesPlayed: [
    'Holes played',
    'Completed holes',
    'Holes',
    'Number of holes',
    'No. of holes',
    'Num holes',
    '9/18',
    '9 or 18',
    'Nine',
  ],
  grossScore: [
    'Gross score',
    'Gross',
    'Gross total',
    'Total gross',
    'Total score',
    'Total strokes',
    'Strokes',
    'Score',
    'Total',
    'Tot',
    'Shots',
  ],
  coursePar: ['Course par', 'Total par', 'Par'],
};

/** The same for the fields that come once a hole, with # for the hole's number. */
const HOLE_HEADINGS = {
  strokes: [
    'Hole #',
    '#',
    'H#',
    'Score #',
    'H# score',
    'S#',
    'Hole # score',
    'Hole # strokes',
    'Strokes #',
    'Score H#',
    'Score hole #',
    'Gross #',
    '#st',
    '#nd',
    '#rd',
    '#th',
  ],
  par: ['Par #', 'Hole # par', 'H# par', 'Par H#', 'Par hole #'],
  strokeIndex: ['SI #', 'Stroke index #', 'HCP #', 'Handicap #', 'Hole # SI', 'Hole # stroke index', 'Hole # HCP'],
  putts: ['Putts #', 'Hole # putts', 'H# putts', 'Putts H#', 'Putts hole #'],
  fairway: ['Fairway #', 'FIR #', 'Hole # fairway', 'H# fairway', 'H# FIR'],
  gir: ['GIR #', 'Green #', 'Hole # GIR', 'H# GIR'],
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

export const PLAYER_COLUMNS = {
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
    'Spieler',
    'Joueur',
    'Jugador',
    'Giocatore',
    'Speler',
    'Spelare',
    'Spiller',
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

/** What a row can say of a whole round, whatever the shape of its sheet. */
export const ROUND_COLUMNS = {
  ...ROUND_HEADINGS,
  ...LAST_HEADINGS,
  ...PLAYER_COLUMNS,
  facility: ['Club name', 'Golf club', 'Club'],
  adjustedScore: ['Adjusted gross score', 'Adjusted gross', 'Adjusted', 'Adj gross', 'Adj score', 'AGS', 'ESC score'],
  out: ['Front 9', 'Front nine', 'Front', 'F9'],
  in: ['Back 9', 'Back nine', 'Back', 'B9'],
  format: ['Scoring format', 'Game', 'Round type', 'Type'],
  roundNumber: ['Round', 'Round no'],
};

/** Where each row is a round with its holes side by side. */
export const CARD_COLUMNS = { ...COLUMNS, ...ROUND_COLUMNS };

/** What a row adds where each row is one hole. */
export const HOLE_ROW_COLUMNS = {
  hole: ['Hole number', 'Hole no', 'Hole num', 'Hole nr'],
  strokes: ['Hole score', 'Hole strokes', 'Score', 'Gross', 'Gross score', 'Shots', 'Total strokes'],
  par: ['Hole par'],
  strokeIndex: ['SI', 'Hole SI', 'Hole handicap', 'Hole HCP', 'Hole index', 'HCP', 'HDCP', 'Handicap', 'Index'],
  putts: ['Hole putts', 'Putt', 'Number of putts'],
  fairway: ['FIR', 'Fairway hit', 'Fairways', 'FW'],
  gir: ['Green in regulation', 'Green hit', 'Green'],
  penalties: ['Penalty', 'Penalty strokes', 'Pen'],
};

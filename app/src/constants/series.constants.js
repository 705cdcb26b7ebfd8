export const SERIES_KINDS = {
  total: {
    icon: 'trophy-outline',
    title: 'A championship',
    pitch: 'Rounds added up, with a cut if you like',
    example: 'Club Championship',
  },
  cup: {
    icon: 'flag-variant-outline',
    title: 'A cup',
    pitch: 'Two teams, and a point for every match',
    example: 'The Algarve Cup',
  },
  merit: {
    icon: 'calendar-star',
    title: 'A season',
    pitch: 'An order of merit over many events',
    example: 'Summer League',
  },
  eclectic: {
    icon: 'star-four-points-outline',
    title: 'An eclectic',
    pitch: 'Each player’s best score on every hole',
    example: 'Winter Eclectic',
  },
};

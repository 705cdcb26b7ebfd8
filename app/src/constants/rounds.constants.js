import { SIDE_LETTERS, SIDES } from '@golf-community/rules/games/sides';

export const MODES = {
  individual: { label: 'Individual', icon: 'golf-tee', hint: 'Your own ball' },
  fourball: { label: 'Four-ball', icon: 'account-multiple', hint: 'Two sides' },
  group: { label: 'Group', icon: 'account-group', hint: 'Several cards' },
  tournament: { label: 'Tournament', icon: 'trophy-outline', hint: 'Join by code' },
};

export const VISIBILITIES = [
  { value: 'circle', label: 'Friends', hint: 'Each player’s friends can follow their scores live.' },
  { value: 'private', label: 'Private', hint: 'Only those on the card, and friends whom they tag.' },
];

export const ALLOWANCES = [100, 95, 90, 85, 80, 75, 50, 0];

/** The sides that these players are on, and always the first two. */
export const sideOptions = (players) =>
  SIDE_LETTERS.filter((side) => SIDES.includes(side) || players.some((player) => player.side === side)).map((side) => ({
    value: side,
    label: `Side ${side}`,
  }));

import { strokesEntered } from './cardText.helper';

function scoresText({ number, scores }, players) {
  const nameOf = (id) => players.find((player) => player.id === id)?.name;
  const scoreText = (score) => [nameOf(score.playerId), strokesEntered(score)].filter(Boolean).join(' ');
  return `Hole ${number}: ${scores.map(scoreText).join(', ')}`;
}

const WORDING = {
  addCourse: () => 'A course that you added',
  addTee: ({ tee }) => `Your ${tee.name} tee`,
  removeTee: ({ tee }) => `Removing your ${tee.name} tee`,
  noteHole: ({ number, text }) => `Your note on hole ${number}: ${text}`,
  start: () => 'A new round',
  score: scoresText,
  addPlayer: ({ player }) => `${player.name} joining the round`,
  changePlayer: () => 'A change to a player',
  changeTee: ({ tee }) => `A correction to the ${tee.name} tee`,
  changeVisibility: () => 'Who sees the round',
  showLine: ({ shown }) => (shown ? 'Showing your scores to friends' : 'Hiding your scores from friends'),
  finish: () => 'Finishing the round',
  submit: () => 'Submitting for handicap',
  withdraw: () => 'Withdrawing from your handicap',
  leave: () => 'Deleting the round',
};

/** An outbox entry in a golfer's words. `players` are those whose names the phone still has. */
export const entryText = (entry, players) => WORDING[entry.type](entry, players);

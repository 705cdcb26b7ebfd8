import { GAMES, GAMES_BY_MODE } from '@golf-community/rules/games/games';
import { ChipChoice } from '../Common';

/** The games that a mode offers, on one line however many there are. */
export default function GameChoice({ label, mode, games = GAMES_BY_MODE[mode], value, onChange }) {
  const options = games.map((game) => ({ value: game, label: GAMES[game].name }));
  return <ChipChoice scroll label={label} options={options} value={value} onChange={onChange} />;
}

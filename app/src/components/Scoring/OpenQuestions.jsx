import { ballLines } from '../../helpers/Scoring/cardText.helper';
import CallQuestions from '../Games/CallQuestions';
import WithOrganiserNotice from '../Tournaments/WithOrganiserNotice';
import DoubledGuest from './DoubledGuest';
import PlayerQuestions from './PlayerQuestions';

/** Every clash and held score or call on the cards that this golfer may score. Draws nothing when there are none. */
export default function OpenQuestions({ card }) {
  return (
    <>
      <WithOrganiserNotice card={card} players={card.players} />
      <DoubledGuest card={card} />
      {ballLines(card).map((player) => (
        <PlayerQuestions key={player.id} card={card} player={player} />
      ))}
      <CallQuestions card={card} />
    </>
  );
}

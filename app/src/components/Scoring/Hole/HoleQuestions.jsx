import { ballLines } from '../../../helpers/Scoring/cardText.helper';
import { draftFor, isPending } from '../../../helpers/Scoring/draft.helper';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import styles from '../../../styles/Scoring/holeEntry.styles';
import PlayerQuestions from '../PlayerQuestions';

/** Tapping a score answers them too. They then stay, switched off, so that the row does not move from under the thumb. */
function Questions({ card, player, number }) {
  const tapped = useDrafts((drafts) => draftFor(drafts, player, number));
  const disabled = Boolean(tapped) && isPending(tapped, card);
  return <PlayerQuestions {...{ card, player, number, disabled }} style={styles.aside} />;
}

/** What is to be settled on this hole. It comes before the players, as four of them fill the screen. */
export default function HoleQuestions() {
  const { card, place } = useHole();
  return ballLines(card, place.players).map((player) => (
    <Questions key={player.id} card={card} player={player} number={place.number} />
  ));
}

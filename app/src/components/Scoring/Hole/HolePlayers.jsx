import { GAMES } from '@golf-community/rules/games/games';
import { SIDE_LETTERS } from '@golf-community/rules/games/sides';
import { isDueOn, scoreOn } from '@golf-community/rules/round/cardProgress';
import { useFormState } from 'react-hook-form';
import { ballLines } from '../../../helpers/Scoring/cardText.helper';
import { draftFor } from '../../../helpers/Scoring/draft.helper';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import { Empty } from '../../Common';
import PlayerScore from './PlayerScore';

const bySide = (a, b) => SIDE_LETTERS.indexOf(a.side) - SIDE_LETTERS.indexOf(b.side);

const playsForStats = (card, { id }) => card.games.some(({ game, strokes }) => GAMES[game].readsStats && id in strokes);

/** Those on the card for this hole, a row for each ball and partners together. Their rows stay mounted from one hole to the next. */
export default function HolePlayers({ entry, unit, statKeepers }) {
  const { card, place, lead } = useHole();
  const { number, players } = place;
  const { errors } = useFormState({ control: entry.control });
  const isOnHole = (player) => isDueOn(card, player, number) || scoreOn(player, number);
  // Someone can leave, on another phone, with a score still unsaved on this one.
  const hasLeaversDraft = useDrafts((drafts) =>
    players.some((player) => !isOnHole(player) && draftFor(drafts, player, number)),
  );
  const playing = hasLeaversDraft ? players : players.filter(isOnHole);

  if (playing.length === 0) {
    return (
      <Empty icon="account-off-outline" title="Nobody on this hole" message="Add players from the round’s menu." />
    );
  }
  return ballLines(card, playing)
    .sort(bySide)
    .map((player) => (
      <PlayerScore
        key={player.id}
        player={player}
        error={errors.scores?.[player.id]?.message}
        unit={player.tee.id === lead.tee.id ? undefined : unit}
        keepsStats={statKeepers.choiceOf(player) ?? players.length === 1}
        needsPutts={playsForStats(card, player)}
        onKeepStats={statKeepers.choose}
        onTap={entry.tap}
      />
    ));
}

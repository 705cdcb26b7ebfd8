import { isDueOn, scoreOn } from '@golf-community/rules/cardProgress';
import { draftFor } from '../../helpers/draft.helper';
import useSession from '../../hooks/useSession';
import useStatKeepers from '../../hooks/useStatKeepers';
import { Empty } from '../Common';
import PlayerScore from './PlayerScore';

const bySide = (a, b) => (a.side ?? '').localeCompare(b.side ?? '');

/** Those on the card for this hole, partners together. `teeSetId` is the tee that the banner describes. */
export default function HolePlayers({ card, place: { number, players }, entry, teeSetId, unit }) {
  const userId = useSession().user.id;
  const { keepsStats, toggleStats } = useStatKeepers(players.length === 1);
  const draftOf = (player) => draftFor(entry.here, player, number);
  const playing = players.filter(
    (player) => isDueOn(card, player, number) || scoreOn(player, number) || draftOf(player),
  );

  if (playing.length === 0) {
    return (
      <Empty icon="account-off-outline" title="Nobody on this hole" message="Add players from the round’s menu." />
    );
  }
  return playing
    .sort(bySide)
    .map((player) => (
      <PlayerScore
        key={player.id}
        {...{ card, player, number, userId }}
        draft={draftOf(player)}
        error={entry.errors[player.id]?.message}
        unit={player.tee.id === teeSetId ? undefined : unit}
        keepsStats={keepsStats(player)}
        onToggleStats={toggleStats}
        onTap={entry.tap}
      />
    ));
}

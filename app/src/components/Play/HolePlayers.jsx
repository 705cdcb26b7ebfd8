import { isDueOn, scoreOn } from '@golf-community/rules/cardProgress';
import { useFormState } from 'react-hook-form';
import { draftFor } from '../../helpers/draft.helper';
import useDrafts from '../../hooks/useDrafts';
import useSession from '../../hooks/useSession';
import useStatKeepers from '../../hooks/useStatKeepers';
import { Empty } from '../Common';
import PlayerScore from './PlayerScore';

const bySide = (a, b) => (a.side ?? '').localeCompare(b.side ?? '');

/** Those on the card for this hole, partners together. `teeSetId` is the tee that the banner describes. */
export default function HolePlayers({ card, place, entry, teeSetId, unit }) {
  const { number, players } = place;
  const { here } = useDrafts(card, place);
  const { errors } = useFormState({ control: entry.control });
  const userId = useSession().user.id;
  const { keepsStats, toggleStats } = useStatKeepers(players.length === 1);
  const draftOf = (player) => draftFor(here, player, number);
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
        error={errors.scores?.[player.id]?.message}
        unit={player.tee.id === teeSetId ? undefined : unit}
        keepsStats={keepsStats(player)}
        onToggleStats={toggleStats}
        onTap={entry.tap}
      />
    ));
}

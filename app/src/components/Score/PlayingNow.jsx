import { formatToPar } from '@golf-community/rules/format';
import { useNavigation } from '@react-navigation/native';
import { namesText } from '../../helpers/roundText.helper';
import useOnline from '../../hooks/useOnline';
import { Button, ListRow, RowGroup, Section } from '../Common';
import PlayerAvatar from '../Friends/PlayerAvatar';
import RowTotal from '../Rounds/RowTotal';

function FriendsRound({ round }) {
  const navigation = useNavigation();
  const [{ thru, toPar, points }] = round.players;
  const names = round.players.map((player) => player.name);
  const figure = round.game === 'stableford' && points !== null ? `${points} pts` : formatToPar(toPar);
  return (
    <ListRow
      leading={<PlayerAvatar player={round.players[0]} />}
      title={namesText(names, round.playerCount)}
      subtitle={round.courseName}
      trailing={<RowTotal figure={thru > 0 && figure} note={thru > 0 ? `thru ${thru}` : 'Teeing off'} />}
      onPress={() => navigation.navigate('LiveRound', { roundId: round.id })}
    />
  );
}

/** Draws nothing with no signal, when the list could only be out of date. */
export default function PlayingNow({ query }) {
  const online = useOnline();
  if (!online || query.items.length === 0) return null;
  return (
    <Section title="Playing now">
      <RowGroup>
        {query.items.map((round) => (
          <FriendsRound key={round.id} round={round} />
        ))}
      </RowGroup>
      {query.hasNextPage ? (
        <Button kind="quiet" label="Show more" busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      ) : null}
    </Section>
  );
}

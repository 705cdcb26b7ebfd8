import { formatStrokes } from '@golf-community/rules/common/format';
import { teeTitle } from '@golf-community/rules/courses/tees';
import { sidesAmong } from '@golf-community/rules/games/sides';
import { cardNumbersOf } from '@golf-community/rules/round/cardProgress';
import { MAX_CARDS, PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { useState } from 'react';
import { dotted } from '../../../helpers/Common/wording.helper';
import { handicapOfPlayer } from '../../../helpers/Handicap/playingIndex.helper';
import useSession from '../../../hooks/Account/useSession';
import { Button, ListRow, RowGroup, Section, Stack, Text } from '../../Common';
import AddPlayersSheet from '../AddPlayersSheet';
import PlayerAvatar from '../PlayerAvatar';
import RowTotal from '../RowTotal';
import DraftPlayerSheet from './DraftPlayerSheet';

/** By card where there are several, and otherwise by side. */
function groupsOf(players, cardNumbers) {
  if (cardNumbers.length > 1) {
    const on = (cardNumber) => players.filter((player) => player.card === cardNumber);
    return cardNumbers.map((cardNumber) => ({ title: `Card ${cardNumber}`, cardNumber, members: on(cardNumber) }));
  }
  const sides = sidesAmong(players);
  return sides.length > 1
    ? sides.map((members) => ({ title: `Side ${members[0].side}`, members }))
    : [{ members: players }];
}

function PlayerRow({ player, line, onPress }) {
  const strokes = line && formatStrokes(line.playingHandicap);
  return (
    <ListRow
      leading={<PlayerAvatar player={player} />}
      title={player.name}
      subtitle={dotted([handicapOfPlayer(player), teeTitle(player.tee)])}
      trailing={line ? <RowTotal figure={strokes} note={strokes === '1' ? 'stroke' : 'strokes'} /> : undefined}
      onPress={onPress}
    />
  );
}

export default function Lineup({ setup }) {
  const { user } = useSession();
  const [openId, setOpenId] = useState(null);
  const [addingTo, setAddingTo] = useState(null);
  const { mode, players } = setup.plan.request;
  const cardNumbers = cardNumbersOf(players);
  const groups = groupsOf(players, cardNumbers);
  const opened = players.find(({ id }) => id === openId);

  const lineOf = (player) => setup.plan.card?.players.find(({ id }) => id === player.id);
  const freePlacesOn = (cardNumber) =>
    PLAYERS_ON_A_CARD - players.filter((player) => player.card === cardNumber).length;
  const addButton = (label, cardNumber) => (
    <Button compact kind="secondary" icon="plus" label={label} onPress={() => setAddingTo(cardNumber)} />
  );
  const isMarkerOnly = !players.some(({ userId }) => userId === user.id);
  const freeCardNumber = cardNumbers.find((cardNumber) => freePlacesOn(cardNumber) > 0);
  const addSelf = () => setup.addPlayers([{ userId: user.id, name: user.displayName }], freeCardNumber);

  return (
    <Section title="Players">
      {groups.map(({ title, cardNumber, members }) => (
        <Stack key={title || 'everyone'} gap="sm">
          {title && (
            <Text variant="eyebrow" tone="third">
              {title}
            </Text>
          )}
          <RowGroup>
            {members.map((player) => (
              <PlayerRow key={player.id} player={player} line={lineOf(player)} onPress={() => setOpenId(player.id)} />
            ))}
          </RowGroup>
          {cardNumber && freePlacesOn(cardNumber) > 0 && addButton(`Add to card ${cardNumber}`, cardNumber)}
        </Stack>
      ))}
      {cardNumbers.length === 1 && freePlacesOn(1) > 0 && addButton('Add players', 1)}
      {mode === 'group' && cardNumbers.length < MAX_CARDS && addButton('Add another card', cardNumbers.length + 1)}
      {isMarkerOnly && freeCardNumber && <Button compact kind="quiet" label="Add yourself" onPress={addSelf} />}
      <Text variant="small" tone="third">
        Tap a player to change their handicap or tee, or see how their strokes are worked out.
      </Text>

      {opened && (
        <DraftPlayerSheet setup={setup} player={opened} line={lineOf(opened)} onClose={() => setOpenId(null)} />
      )}
      {addingTo && (
        <AddPlayersSheet
          takenIds={players.map(({ userId }) => userId)}
          takenNames={players.map(({ guestName }) => guestName)}
          freePlaces={freePlacesOn(addingTo)}
          onAdd={(added) => setup.addPlayers(added, addingTo)}
          onClose={() => setAddingTo(null)}
        />
      )}
    </Section>
  );
}

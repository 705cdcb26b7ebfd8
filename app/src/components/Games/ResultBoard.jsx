import { GAMES } from '@golf-community/rules/games/games';
import { View } from 'react-native';
import { dotted } from '../../helpers/Common/wording.helper';
import { boardRows } from '../../helpers/Games/standing.helper';
import { Panel, Text } from '../Common';
import BoardRow, { BoardHeadings } from './BoardRow';

function noteOn({ players, thru }, card, result) {
  const [first] = players;
  const won = result.holes.filter((hole) => hole.winnerIds.includes(first.id)).map((hole) => hole.number);
  return dotted([
    card.players.some((other) => other.card !== first.card) && `Card ${first.card}`,
    players.every((player) => player.retired) && `Left after ${thru}`,
    won.length > 0 && `Won ${won.join(', ')}`,
  ]);
}

/** One board for everyone in a game, whichever card they are on. */
export default function ResultBoard({ card, result, net }) {
  const footnote = card.status === 'in_progress' && GAMES[result.game].field?.whileInPlay;
  return (
    <>
      <Panel flush>
        <View>
          <BoardHeadings format={result.game} />
          {boardRows(card, { result, net }).map((row) => (
            <BoardRow
              key={row.playerIds[0]}
              row={row}
              format={result.game}
              holeCount={card.order.length}
              note={noteOn(row, card, result)}
            />
          ))}
        </View>
      </Panel>
      {footnote && (
        <Text variant="small" tone="third">
          {footnote}
        </Text>
      )}
    </>
  );
}

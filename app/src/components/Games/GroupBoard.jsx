import { dotted } from '../../helpers/Common/wording.helper';
import { boardRows } from '../../helpers/Games/standing.helper';
import styles from '../../styles/Scoring/scoreGrid.styles';
import { ListRow, RowGroup, Segments, Text } from '../Common';

const VIEWS = [
  { value: false, label: 'Gross' },
  { value: true, label: 'Net' },
];

function progressText({ players: [player] }, card) {
  const skinHoles = card.skins?.holes.filter((hole) => hole.winnerId === player.id).map((hole) => hole.number) ?? [];
  return dotted([
    card.players.some((other) => other.card !== player.card) && `Card ${player.card}`,
    player.retired ? `Left after ${player.thru}` : `Thru ${player.thru}`,
    skinHoles.length > 0 && `Won ${skinHoles.join(', ')}`,
  ]);
}

/** One board for every card of a group round. */
export default function GroupBoard({ card, net, onChangeNet }) {
  return (
    <>
      {card.game === 'stroke' && onChangeNet && (
        <Segments label="Rank by" options={VIEWS} value={net} onChange={onChangeNet} />
      )}
      <RowGroup>
        {boardRows(card, { net }).map((row) => (
          <ListRow
            key={row.id}
            testID="board-row"
            title={row.name}
            subtitle={progressText(row, card)}
            leading={
              <Text variant="label" tone="second" figures style={styles.position}>
                {row.position ?? '–'}
              </Text>
            }
            trailing={
              <Text variant="subheading" figures>
                {row.thru === 0 ? '–' : row.figure}
              </Text>
            }
          />
        ))}
      </RowGroup>
      {card.game === 'stableford' && card.status === 'in_progress' && (
        <Text variant="small" tone="third">
          Ranked against two points a hole, so −1 is a point ahead of that.
        </Text>
      )}
    </>
  );
}

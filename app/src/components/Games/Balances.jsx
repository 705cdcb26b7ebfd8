import { balanceText } from '../../helpers/Games/stakes.helper';
import { Panel, Row, Text } from '../Common';

const toneOf = (amount) => (amount === 0 ? 'third' : amount > 0 ? 'good' : 'bad');

/** What each player has won or lost, the biggest winner first. */
export default function Balances({ card, balances }) {
  const players = card.players.filter(({ id }) => id in balances).sort((a, b) => balances[b.id] - balances[a.id]);
  return (
    <Panel>
      {players.map(({ id, name }) => (
        <Row key={id} accessible>
          <Text fill>{name}</Text>
          <Text variant="strong" tone={toneOf(balances[id])} figures>
            {balanceText(balances[id], card.currency)}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

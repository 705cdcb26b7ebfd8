import { billFor } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { View } from 'react-native';
import { counted } from '../../helpers/Common/wording.helper';
import styles from '../../styles/Booking/teeTimes.styles';
import { Panel, Row, Text } from '../Common';

/** `prices` is a slot or a booking, and only a booking has a `total` of its own. */
export default function Bill({ prices, party, note }) {
  const money = (amount) => formatMoney(amount, prices.currency);
  const bill = billFor(prices, party);
  const lines = [
    [`${counted(party.players, 'player')} × ${money(prices.discountPrice)}`, bill.greenFees],
    party.caddie && ['Caddie', bill.caddieFees],
    party.carts && [`${counted(party.carts, 'cart')} × ${money(prices.cartFee)}`, bill.cartFees],
  ].filter(Boolean);

  return (
    <Panel>
      {lines.map(([label, amount]) => (
        <Row key={label}>
          <Text variant="small" tone="second" fill>
            {label}
          </Text>
          <Text variant="small" figures>
            {money(amount)}
          </Text>
        </Row>
      ))}
      <View style={styles.rule} />
      <Row spread wrap>
        <Text variant="strong">Total</Text>
        <Text variant="heading" tone="accent" figures>
          {money(prices.total ?? bill.total)}
        </Text>
      </Row>
      {note ? (
        <Text variant="small" tone="third">
          {note}
        </Text>
      ) : null}
    </Panel>
  );
}

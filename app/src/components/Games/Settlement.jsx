import { haptics } from '../../helpers/Device/touch.helper';
import { hasStakes, paymentText } from '../../helpers/Games/stakes.helper';
import { useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import { Button, ListRow, Notice, RowGroup, Section, Text } from '../Common';
import Balances from './Balances';

function PaymentRow({ card, payment, isMade, onPress }) {
  const title = paymentText(card, payment, isMade ? 'paid' : 'pays');
  const label = isMade ? 'Undo' : 'Mark paid';
  return (
    <ListRow
      title={title}
      tone={isMade ? 'good' : 'ink'}
      trailing={
        <Button
          compact
          kind={isMade ? 'quiet' : 'secondary'}
          label={label}
          aria-label={`${label}: ${title}`}
          onPress={onPress}
        />
      }
    />
  );
}

/** What everyone has won or lost over all the games, and the fewest payments that clear it. For those playing. */
export default function Settlement({ card }) {
  const attempt = useRoundAction(card.id);
  if (!hasStakes(card)) return null;
  const { settlement, payments } = card;
  const act = (action) => async () => (await attempt(action)) && haptics.save();

  return (
    <Section title={card.status === 'in_progress' ? 'Settling up, so far' : 'Settling up'}>
      <Balances card={card} balances={card.balances} />
      {card.games.some((result) => result.stake && result.provisional) && (
        <Notice tint="warning" message="A missing or disputed score or call could still change this." />
      )}
      <RowGroup>
        {settlement.map((payment) => (
          <PaymentRow
            key={payment.fromId + payment.toId}
            card={card}
            payment={payment}
            onPress={act({ type: 'pay', payment })}
          />
        ))}
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            isMade
            card={card}
            payment={payment}
            onPress={act({ type: 'unpay', paymentId: payment.id })}
          />
        ))}
        {settlement.length === 0 && <ListRow icon="check" tint="good" title="Nobody owes anything" />}
      </RowGroup>
      <Text variant="small" tone="third">
        The app moves no money. Only those playing see stakes.
      </Text>
    </Section>
  );
}

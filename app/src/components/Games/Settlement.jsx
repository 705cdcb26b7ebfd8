import { scoreOn } from '@golf-community/rules/round/cardProgress';
import { belongsTo } from '@golf-community/rules/round/roundRights';
import { haptics } from '../../helpers/Device/touch.helper';
import { hasStakes, paymentText } from '../../helpers/Games/stakes.helper';
import useSession from '../../hooks/Account/useSession';
import { useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import { Button, ListRow, Notice, RowGroup, Section, Text } from '../Common';
import Balances from './Balances';

function PaymentRow({ card, payment, isMade, onPress }) {
  const title = paymentText(card, payment, isMade ? 'paid' : 'pays');
  const label = isMade ? 'Undo' : 'Mark paid';
  const mayMark = belongsTo(card, useSession().user.id);
  return (
    <ListRow
      title={title}
      tone={isMade ? 'good' : 'ink'}
      trailing={
        mayMark && (
          <Button
            compact
            kind={isMade ? 'quiet' : 'secondary'}
            label={label}
            aria-label={`${label}: ${title}`}
            onPress={onPress}
          />
        )
      }
    />
  );
}

/** What everyone has won or lost over all the games, and the fewest payments that clear it. For those playing. */
export default function Settlement({ card }) {
  const attempt = useRoundAction(card.id);
  if (!hasStakes(card)) return null;
  const { settlement, payments } = card;
  const isInPlay = card.status === 'in_progress';
  const endedEarly = !isInPlay && !card.players.some((player) => scoreOn(player, card.order.at(-1)));
  const act = (action) => async () => (await attempt(action)) && haptics.save();

  return (
    <Section title={isInPlay ? 'Settling up, so far' : 'Settling up'}>
      {Object.values(card.balances).some(Boolean) && <Balances card={card} balances={card.balances} />}
      {endedEarly && (
        <Notice tint="neutral" message="Play ended early, so bets and pots that were undecided pay nothing." />
      )}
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
        {settlement.length === 0 && (
          <ListRow icon="check" tint="good" title={isInPlay ? 'Nobody owes anything yet' : 'Nobody owes anything'} />
        )}
      </RowGroup>
      <Text variant="small" tone="third">
        The app moves no money. Only those playing see stakes.
      </Text>
    </Section>
  );
}

import { scoreOn } from '@golf-community/rules/cardProgress';
import { enteredScore } from '@golf-community/rules/holeScore';
import { authorName, holeOf, strokesEntered } from '../../helpers/cardText.helper';
import { savedScore, writeOf } from '../../helpers/draft.helper';
import useRoundAction from '../../hooks/useRoundAction';
import useSession from '../../hooks/useSession';
import { Button, Notice, Row } from '../Common';

/** A score that met a lock, or came from a former marker. While the line is open it can be taken or turned down. */
export default function HeldScore({ card, player, write, maySettle }) {
  const attempt = useRoundAction(card.id);
  const userId = useSession().user.id;
  const { number } = write;
  const counting = scoreOn(player, number);
  const offered = strokesEntered(write);
  const message =
    `${offered} for ${player.name} on hole ${number}, entered by ${authorName(card, write.authorId, userId)}, ` +
    'came too late and does not count.';

  function keep(score) {
    const replaces = [...(counting?.writeIds ?? []), write.writeId];
    attempt({ type: 'score', number, scores: [writeOf({ playerId: player.id, number, score, replaces }, card)] });
  }

  return (
    <Notice icon="lock-outline" message={message}>
      {maySettle ? (
        <Row wrap>
          <Button
            compact
            label={`Use ${offered.toLowerCase()}`}
            onPress={() => keep(enteredScore(write, holeOf(player, number).par))}
          />
          <Button
            compact
            kind="secondary"
            label={`Keep ${strokesEntered(counting ?? { cleared: true }).toLowerCase()}`}
            onPress={() => keep(savedScore(player, number))}
          />
        </Row>
      ) : null}
    </Notice>
  );
}

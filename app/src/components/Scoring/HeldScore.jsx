import { holeOn, scoreOn } from '@golf-community/rules/round/cardProgress';
import { enteredScore } from '@golf-community/rules/round/holeScore';
import { lockOn } from '@golf-community/rules/round/roundRights';
import { authorName, shortName, strokesEntered } from '../../helpers/Scoring/cardText.helper';
import { savedScore, writeOf } from '../../helpers/Scoring/draft.helper';
import useSession from '../../hooks/Account/useSession';
import { useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import { Button, Notice, Row } from '../Common';

function verdictOn(write, card, player, userId) {
  const lock = lockOn(card, player, scoreOn(player, write.number), userId);
  if (['blocked', 'disqualified'].includes(lock)) return 'does not count.';
  const awaitsPlayer = player.sealed && write.authorId !== player.userId && [null, 'submitted'].includes(lock);
  if (!awaitsPlayer && !lock && !card.eventFinished) return 'is held, and does not count yet.';
  if (!awaitsPlayer || card.eventFinished) return 'came too late and does not count.';
  if (player.userId !== userId) return `counts once ${shortName(player, card)} agrees.`;
  return `counts only if you agree.${lock ? ' To use it, first withdraw the round from your handicap.' : ''}`;
}

/** A score that met a lock, or that waits for its player. While the line is open it can be taken or turned down. */
export default function HeldScore({ card, player, write, maySettle, disabled }) {
  const attempt = useRoundAction(card.id);
  const userId = useSession().user.id;
  const { number } = write;
  const counting = scoreOn(player, number);
  const offered = strokesEntered(write);
  const message =
    `${offered} for ${player.name} on hole ${number}, entered by ${authorName(card, write.authorId, userId)}, ` +
    verdictOn(write, card, player, userId);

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
            disabled={disabled}
            label={`Use ${offered.toLowerCase()}`}
            onPress={() => keep(enteredScore(write, holeOn(player, number).par))}
          />
          <Button
            compact
            kind="secondary"
            disabled={disabled}
            label={`Keep ${strokesEntered(counting ?? { cleared: true }).toLowerCase()}`}
            onPress={() => keep(savedScore(player, number))}
          />
        </Row>
      ) : null}
    </Notice>
  );
}

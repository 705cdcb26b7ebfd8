import { callerOf, callText } from '@golf-community/rules/games/calls';
import { GAMES } from '@golf-community/rules/games/games';
import { onSameBall } from '@golf-community/rules/games/setup';
import { isOrganiser, isSealedFrom, lineOf, lockOn, mayScoreFor } from '@golf-community/rules/round/roundRights';
import { authorName, nameIn } from '../../helpers/Scoring/cardText.helper';
import useSession from '../../hooks/Account/useSession';
import useCall from '../../hooks/Games/useCall';
import { Button, Notice, Row, Stack } from '../Common';

/** Why this golfer's counting a call on a player's ball would only be held again, in words, or null. */
function whyNotCounted(card, player, userId) {
  const ball = onSameBall(card, player);
  const own = lineOf({ players: ball }, userId);
  if (own && lockOn(card, own, null, userId) === 'submitted') {
    return 'To count it, first withdraw the round from your handicap.';
  }
  const locked = (own ? [own] : ball).find((line) => lockOn(card, line, null, userId) || isSealedFrom(line, userId));
  if (!locked || isOrganiser(card, userId)) return null;
  return card.eventFinished ? 'It came too late.' : `It counts once ${nameIn(card)(locked.id)} agrees.`;
}

function CallQuestion({ card, result, made: { number, call, clash, held, writeIds } }) {
  const makeCall = useCall(card.id);
  const userId = useSession().user.id;
  const send = (answer) => makeCall({ gameId: result.id, number, ...answer });
  const where = `${GAMES[result.game].name}, hole ${number}`;
  const said = (value) => (value.call && !value.cleared ? callText(result, value.call, nameIn(card)) : 'No call');
  const wording = (value) => `${said(value)}, entered by ${authorName(card, value.authorId, userId)}`;
  const anyCall = clash?.find((value) => value.call)?.call;

  const heldNotice = (write) => {
    const replaces = [...writeIds, write.writeId];
    const accept = () => send({ call: write.call, cleared: write.cleared, replaces });
    const turnDown = () => send({ call: call ?? write.call, cleared: !call, replaces });
    const player = card.players.find(({ id }) => id === callerOf(call ?? write.call));
    const whyNot = whyNotCounted(card, player, userId);
    return (
      <Notice
        key={write.writeId}
        tint="warning"
        message={`${where}: ${wording(write)}. ${whyNot ?? 'It is held, and does not count yet.'}`}
      >
        {!whyNot && mayScoreFor(card, player, userId) && (
          <Row wrap>
            <Button compact kind="secondary" label="Count it" onPress={accept} />
            <Button compact kind="secondary" label="Turn it down" onPress={turnDown} />
          </Row>
        )}
      </Notice>
    );
  };

  return (
    <>
      {clash && (
        <Notice tint="warning" message={`${where}: two phones disagree. Tap the right one.`}>
          {clash.map((value, at) => (
            <Button
              key={at}
              compact
              kind="secondary"
              label={wording(value)}
              onPress={() => send({ call: value.call ?? anyCall, cleared: !value.call })}
            />
          ))}
        </Notice>
      )}
      {held.map(heldNotice)}
    </>
  );
}

/** Every call that two phones made differently, or that is held. Draws nothing when there are none. */
export default function CallQuestions({ card, style }) {
  const questions = card.games.flatMap((result) =>
    result.calls.filter((made) => made.clash || made.held.length > 0).map((made) => ({ result, made })),
  );
  if (questions.length === 0) return null;
  return (
    <Stack gap="sm" style={style}>
      {questions.map(({ result, made }) => (
        <CallQuestion key={[result.id, made.number, made.topic].join()} {...{ card, result, made }} />
      ))}
    </Stack>
  );
}

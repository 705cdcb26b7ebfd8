import { enteredScore } from '@golf-community/rules/holeScore';
import { authorName, strokesEntered } from '../../helpers/cardText.helper';
import { haptics } from '../../helpers/touch.helper';
import useRoundAction from '../../hooks/useRoundAction';
import useSession from '../../hooks/useSession';
import { Button, Notice } from '../Common';

/** Two phones gave one player different strokes. Each is shown with its author, and a tap keeps it. */
export default function ClashChoice({ card, player, score, maySettle }) {
  const attempt = useRoundAction(card.id);
  const userId = useSession().user.id;
  const wording = (value) => `${strokesEntered(value)}, entered by ${authorName(card, value.authorId, userId)}`;
  const subject = `${player.name} on hole ${score.number}`;

  async function keep(value) {
    const scores = [{ playerId: player.id, ...enteredScore(value, score.par), replaces: score.writeIds }];
    if (await attempt({ type: 'score', number: score.number, scores })) haptics.save();
  }

  if (!maySettle) {
    return <Notice tint="warning" message={`Scores differ for ${subject}: ${score.clash.map(wording).join('; ')}.`} />;
  }
  return (
    <Notice tint="warning" message={`Scores differ for ${subject}. Tap the right one.`}>
      {score.rivals.map((value, at) => (
        <Button key={at} compact kind="secondary" label={wording(value)} onPress={() => keep(value)} />
      ))}
    </Notice>
  );
}

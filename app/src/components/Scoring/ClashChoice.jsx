import { enteredScore } from '@golf-community/rules/round/holeScore';
import { haptics } from '../../helpers/Device/touch.helper';
import { authorName, strokesEntered } from '../../helpers/Scoring/cardText.helper';
import useSession from '../../hooks/Account/useSession';
import { useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import { Button, Notice } from '../Common';

/** Two phones gave one player different strokes. Each is shown with its author, and a tap keeps it. */
export default function ClashChoice({ card, player, score, maySettle, disabled }) {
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
        <Button
          key={at}
          compact
          kind="secondary"
          label={wording(value)}
          disabled={disabled}
          onPress={() => keep(value)}
        />
      ))}
    </Notice>
  );
}

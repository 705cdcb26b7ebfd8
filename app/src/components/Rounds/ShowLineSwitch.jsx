import { lineOf } from '@golf-community/rules/round/roundRights';
import useSession from '../../hooks/Account/useSession';
import { useRoundAction } from '../../hooks/Scoring/useKeptRounds';
import { Panel, SwitchRow } from '../Common';

/** Whether the golfer's own line in this round is shown. Draws nothing where no friend could see it anyway. */
export default function ShowLineSwitch({ card }) {
  const { id: userId, showsRounds = true } = useSession().user;
  const attempt = useRoundAction(card.id);
  const line = lineOf(card, userId);
  if (!line || card.tournamentId || card.visibility === 'private') return null;
  // A round that this phone stored before lines had the choice showed only its owner's.
  const { shown = card.ownerId === userId } = line;
  return (
    <Panel>
      <SwitchRow
        label="Show my scores to friends"
        hint={
          showsRounds ? 'For this round, and on your groups’ boards' : 'Turned off for every round, in your profile'
        }
        value={showsRounds && Boolean(shown)}
        disabled={!showsRounds}
        onChange={(wanted) => attempt({ type: 'showLine', shown: wanted })}
      />
    </Panel>
  );
}

import { confirm } from '../../helpers/Device/confirm.helper';
import { strokesEntered } from '../../helpers/Scoring/cardText.helper';
import { useTournamentView, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';
import { Button, Notice } from '../Common';

const holeText = ({ number, held }) => `${held.map(strokesEntered).join(' or ')} on hole ${number}`;

/** Shows the organiser what a phone sent for a player who has no card. Draws nothing when there is none. */
export default function StrayScoresNotice({ tournamentId, entryId }) {
  const turnDown = useTournamentWrite('turnDownScores', tournamentId);
  const holes = useTournamentView('review', tournamentId).data?.disputes.filter((hole) => hole.entryId === entryId);
  if (!holes?.length) return null;

  async function askToTurnDown() {
    const question = { title: 'Turn these scores down?', message: 'This cannot be undone.', confirmLabel: 'Turn down' };
    if (await confirm({ ...question, destructive: true })) turnDown.mutate(entryId);
  }

  return (
    <Notice
      tint="warning"
      message={`Scores are held for ${holes[0].name}: ${holes.map(holeText).join(', ')}. You can take them once the player is back in a flight.`}
    >
      <Button compact kind="secondary" label="Turn them down" busy={turnDown.isPending} onPress={askToTurnDown} />
    </Notice>
  );
}

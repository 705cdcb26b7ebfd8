import { confirm } from '../../helpers/Device/confirm.helper';
import useTournamentWrite from '../../hooks/Tournaments/useTournamentWrite';
import { Button, Notice } from '../Common';

export default function NoOrganiserNotice({ event }) {
  const takeOver = useTournamentWrite('takeOver', event.id);

  async function askToTakeOver() {
    const message = 'You will be able to correct any card and finish the event. Everyone entered is told.';
    if (await confirm({ title: `Run ${event.name}?`, message, confirmLabel: 'Take over' })) takeOver.mutate();
  }

  return (
    <Notice message="The organiser has left. Scoring goes on, and one of the players can take over to finish the event.">
      <Button compact kind="secondary" label="Become the organiser" busy={takeOver.isPending} onPress={askToTakeOver} />
    </Notice>
  );
}

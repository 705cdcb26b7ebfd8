import { useNavigation } from '@react-navigation/native';
import { confirm } from '../../../helpers/Device/confirm.helper';
import useTournamentWrite from '../../../hooks/Tournaments/useTournamentWrite';
import { Button } from '../../Common';

/** The organiser removes a player; anyone else is taking their own name down, and loses sight of the event. */
export default function RemoveEntryButton({ event, entry, isOrganiser }) {
  const navigation = useNavigation();
  const onSuccess = () => (isOrganiser ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Score' }));
  const remove = useTournamentWrite('removeEntry', event.id, { onSuccess });
  if (entry.roundId && event.status !== 'open') return null;

  const verb = isOrganiser ? 'Remove' : 'Leave';
  async function ask() {
    const title = `${verb} ${isOrganiser ? entry.name : event.name}?`;
    const isBarred = isOrganiser && entry.userId && entry.userId !== event.organiserId;
    const message = `The place in the field, and in any flight, is given up.${isBarred ? ' The code will not let them back in.' : ''}`;
    if (await confirm({ title, message, confirmLabel: verb, destructive: true })) remove.mutate(entry.id);
  }

  return (
    <Button
      kind="danger"
      label={isOrganiser ? 'Remove from the tournament' : 'Leave the tournament'}
      busy={remove.isPending}
      onPress={ask}
    />
  );
}

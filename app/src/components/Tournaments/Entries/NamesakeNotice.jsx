import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { counted } from '../../../helpers/Common/wording.helper';
import { namesakes } from '../../../helpers/Tournaments/tournament.helper';
import { Button, Notice } from '../../Common';

/** Leads the organiser to players who seem to be entered twice, one at a time. */
export default function NamesakeNotice({ event }) {
  const navigation = useNavigation();
  const [first, ...others] = namesakes(event);
  if (!first) return null;
  const { id: entryId, name } = first.listed;
  const who = others.length > 0 ? `${name} and ${counted(others.length, 'other')}` : name;
  return (
    <Notice tint="warning" message={`${who} may be entered twice: on your list, and with an account.`}>
      <Button
        compact
        kind="secondary"
        label="Check and link"
        onPress={() => navigation.navigate(ROUTES.ENTRANT, { tournamentId: event.id, entryId })}
      />
    </Notice>
  );
}

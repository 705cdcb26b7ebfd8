import { claimableEntries } from '@golf-community/rules/tournaments/tournament';
import { confirmListedName } from '../../../helpers/Tournaments/listedName.helper';
import { namesakes } from '../../../helpers/Tournaments/tournament.helper';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { Button, Notice } from '../../Common';

/** For an entrant whose very name is also on the organiser's list, which may have been added after they joined. */
export default function OwnNameNotice({ event, entry }) {
  const claim = useTournamentWrite('claimEntry', event.id);
  const sameNames = namesakes(event).flatMap(({ listed, joined }) => (joined === entry ? listed : []));
  const [listed] = claimableEntries(sameNames, entry);
  if (!listed || event.status === 'finished') return null;
  const ask = async () => (await confirmListedName(event, listed)) && claim.mutate(listed.id);
  return (
    <Notice tint="warning" message={`${listed.name} is also on the organiser’s list, so you may be entered twice.`}>
      <Button compact kind="secondary" label="Check that entry" busy={claim.isPending} onPress={ask} />
    </Notice>
  );
}

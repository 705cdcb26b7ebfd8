import { claimableEntries } from '@golf-community/rules/tournaments/tournament';
import { sharedEvent } from '../../../helpers/Account/pass.helper';
import { confirmListedName } from '../../../helpers/Tournaments/listedName.helper';
import { namesakes } from '../../../helpers/Tournaments/tournament.helper';
import { useClaimLine, useClaims } from '../../../hooks/Account/useClaims';
import { Button, Notice } from '../../Common';

function ListedName({ event, entry, claimable }) {
  const shared = sharedEvent(event.id);
  const [waiting] = useClaims(shared);
  const claim = useClaimLine(shared);
  const asked = claimable.find(({ id }) => id === waiting?.entryId);
  if (asked) return <Notice message={`You take the place of ${asked.name} once the organiser approves.`} />;

  const { listed } = namesakes(event).find((pair) => pair.joined === entry && claimable.includes(pair.listed)) ?? {};
  if (!listed || event.status === 'finished') return null;
  const ask = async () => (await confirmListedName(event, listed)) && claim.mutate(listed.id);
  return (
    <Notice tint="warning" message={`${listed.name} is also on the organiser’s list, so you may be entered twice.`}>
      <Button compact kind="secondary" label="Check that entry" busy={claim.isPending} onPress={ask} />
    </Notice>
  );
}

/** For an entrant whose very name is also on the organiser's list, which may have been added after they joined. */
export default function OwnNameNotice({ event, entry }) {
  const claimable = claimableEntries(event.entries, entry);
  return claimable.length > 0 && <ListedName {...{ event, entry, claimable }} />;
}

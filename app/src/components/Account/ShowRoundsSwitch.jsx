import { useSaveProfile } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import { Panel, SwitchRow } from '../Common';

/** Moves at once, and moves back if the server does not get the change. */
export default function ShowRoundsSwitch() {
  const { user } = useSession();
  const save = useSaveProfile();
  const { showsRounds = true } = save.isPending ? save.variables : user;
  return (
    <Panel>
      <SwitchRow
        label="Show my rounds to friends"
        hint="When off, your scores carry your name only for those you play with or tag, and leave your groups’ boards."
        value={showsRounds}
        onChange={(wanted) => save.mutate({ showsRounds: wanted })}
      />
    </Panel>
  );
}

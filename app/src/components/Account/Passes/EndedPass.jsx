import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { counted } from '../../../helpers/Common/wording.helper';
import { countHoles } from '../../../helpers/Scoring/outbox.helper';
import useSession from '../../../hooks/Account/useSession';
import { useOutbox } from '../../../hooks/Scoring/useOutbox';
import { Button, Empty, Notice } from '../../Common';

/** Stands in for what a pass no longer opens. */
export default function EndedPass() {
  const navigation = useNavigation();
  const { visitor } = useSession();
  const holes = countHoles(useOutbox().entries);
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <>
      <Empty
        icon="link-variant-off"
        tint="neutral"
        title="This link has ended"
        message="Ask whoever sent it for a new one."
      />
      {holes > 0 && (
        <Notice
          tint="warning"
          message={`This phone is keeping ${counted(holes, 'unsent hole')}. Open a new link for the card here, and nothing is lost.`}
        >
          <Button compact kind="secondary" label="See what is unsent" onPress={open(ROUTES.UNSENT)} />
        </Notice>
      )}
      {visitor && <Button kind="quiet" label="Sign in to your account" onPress={open(ROUTES.SIGN_IN)} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { useUnconfirmedAddress } from '../../hooks/Account/useSignInMethods';
import usePreference from '../../hooks/Common/usePreference';
import { Button, Notice, Row } from '../Common';

export default function ConfirmAddressNotice() {
  const navigation = useNavigation();
  const address = useUnconfirmedAddress();
  const [isPutOff, setPutOff] = usePreference('confirm-address-later', false);
  if (!address || isPutOff) return null;

  return (
    <Notice
      icon="email-outline"
      message={`Is ${address} right? Confirm it, so that you can reset a forgotten password.`}
    >
      <Row wrap>
        <Button
          compact
          kind="secondary"
          label="Confirm"
          aria-label="Confirm address"
          onPress={() => navigation.navigate(ROUTES.EMAIL_ADDRESS)}
        />
        <Button compact kind="secondary" label="Not now" onPress={() => setPutOff(true)} />
      </Row>
    </Notice>
  );
}

import { updateMe } from '../../services/Account/account.api';
import useAction from '../Common/useAction';
import useSession from './useSession';

export default function useSaveProfile() {
  const { patchUser } = useSession();
  return useAction({ mutationFn: updateMe, onSuccess: patchUser, inlineRefusal: true });
}

import { updateMe } from '../services/account.api';
import useAction from './useAction';
import useSession from './useSession';

export default function useSaveProfile() {
  const { patchUser } = useSession();
  return useAction({ mutationFn: updateMe, onSuccess: patchUser, inlineRefusal: true });
}

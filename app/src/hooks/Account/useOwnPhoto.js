import { useQueryClient } from '@tanstack/react-query';
import { pickMedia } from '../../helpers/Device/mediaPicker.helper';
import { replaceAvatar } from '../../services/Account/account.api';
import useAction from '../Common/useAction';
import useUpload from '../Common/useUpload';
import useSession from './useSession';

export default function useOwnPhoto() {
  const { patchUser } = useSession();
  const queryClient = useQueryClient();
  const { upload, progress } = useUpload();
  const save = useAction({
    async mutationFn(files) {
      const [url = null] = await upload(files);
      return replaceAvatar(url);
    },
    onSuccess(user) {
      patchUser(user);
      // Posts, reviews and lists already fetched still link to the old photo.
      queryClient.invalidateQueries();
    },
  });

  async function choose() {
    const files = await pickMedia('image');
    if (files.length > 0) save.mutate(files);
  }

  return { choose, remove: () => save.mutate([]), progress, isSaving: save.isPending };
}

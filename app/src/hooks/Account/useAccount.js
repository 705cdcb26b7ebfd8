import { passwordChangeSchema } from '@golf-community/rules/schemas/account';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ROUTES } from '../../constants/routes.constants';
import { showFailure, showToast } from '../../helpers/Common/toast.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import { pickMedia } from '../../helpers/Device/mediaPicker.helper';
import { askProvider } from '../../helpers/Device/providerSignIn.helper';
import { countHoles } from '../../helpers/Scoring/outbox.helper';
import { deleteMe, replaceAvatar, replacePassword, updateMe } from '../../services/Account/account.api';
import { eraseAccountData, eraseAllButUnsent } from '../../services/Account/session.service';
import useAction from '../Common/useAction';
import { useSchemaForm } from '../Common/useSchemaForm';
import useUpload from '../Common/useUpload';
import { useOutbox } from '../Scoring/useOutbox';
import { useScoringState } from '../Scoring/useScoringState';
import useSession from './useSession';

export const DELETE_QUESTION = {
  title: 'Delete your account?',
  message:
    'Your profile, rounds, handicap, posts and reviews go for good, and your bookings are cancelled. Cards you shared keep your scores under no name.',
  confirmLabel: 'Delete for good',
  destructive: true,
};

export function useSaveProfile() {
  const { patchUser } = useSession();
  return useAction({ mutationFn: updateMe, onSuccess: patchUser, inlineRefusal: true });
}

export function useOwnPhoto() {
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

export function usePasswordChange() {
  const navigation = useNavigation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' });
  const change = useAction({
    mutationFn: replacePassword,
    inlineRefusal: true,
    gcTime: 0,
    onSuccess() {
      showToast('Password changed');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const submit = form.handleSubmit((passwords) => !change.isPending && change.mutate(passwords));
  return { form, submit, isSaving: change.isPending, refusal: change.refusal };
}

function unsentWarning(entries) {
  if (entries.length === 0) return undefined;
  const holes = countHoles(entries);
  const unsent = holes === 0 ? 'Some changes have' : holes === 1 ? '1 hole has' : `${holes} holes have`;
  return `${unsent} not been sent yet. Nothing is lost: sign in again on this phone to send what is waiting.`;
}

const unsavedWarning = (notes) =>
  Object.values(notes ?? {}).some((note) => note.drafts.length > 0) &&
  'Scores that you tapped but have not saved will be cleared.';

/** `signOut(onLeaving)` asks first, with a warning if anything is unsent. */
export function useSignOut() {
  const { user, signOut } = useSession();
  const scoringState = useScoringState();
  const { entries } = useOutbox();

  return async (onLeaving) => {
    const question = {
      title: 'Sign out?',
      message:
        [unsentWarning(entries), unsavedWarning(scoringState.notes.get())].filter(Boolean).join(' ') || undefined,
      confirmLabel: 'Sign out',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    onLeaving();
    await signOut();
    await eraseAllButUnsent(user.id);
  };
}

async function proveAndDelete({ provider, ...typed } = {}) {
  const proof = provider ? await askProvider(provider, { afresh: true }) : typed;
  return proof && deleteMe(proof);
}

/**
 * `ask()` confirms first, and leads on if the server wants proof, which `mutate` takes as `{ password }` or
 * `{ provider }`. `onLeaving` runs once the server has deleted the account, before the session ends.
 */
export function useDeleteAccount(onLeaving) {
  const navigation = useNavigation();
  const { user, endSession } = useSession();
  const deletion = useAction({
    mutationFn: proveAndDelete,
    inlineRefusal: true,
    gcTime: 0,
    async onSuccess(deleted) {
      if (!deleted) return;
      onLeaving();
      await endSession();
      await eraseAccountData(user.id);
    },
  });
  const onError = (error) =>
    error.code === 'proof_needed' ? navigation.navigate(ROUTES.PROVE_AND_DELETE) : showFailure(error);
  return { ...deletion, ask: async () => (await confirm(DELETE_QUESTION)) && deletion.mutate(undefined, { onError }) };
}

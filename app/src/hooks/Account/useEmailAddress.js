import { emailChangeSchema, emailConfirmationSchema } from '@golf-community/rules/schemas/account';
import { showToast } from '../../helpers/Common/toast.helper';
import {
  ACCOUNT_KEYS,
  confirmAddress,
  replaceAddress,
  requestConfirmationCode,
} from '../../services/Account/account.api';
import useAction from '../Common/useAction';
import { useSchemaForm } from '../Common/useSchemaForm';
import useSession from './useSession';

function useAddressForm(form, request, onSaved) {
  const { patchUser } = useSession();
  const save = useAction({
    mutationFn: request,
    invalidates: [ACCOUNT_KEYS.me],
    inlineRefusal: true,
    gcTime: 0,
    onSuccess(user) {
      patchUser(user);
      onSaved();
    },
  });
  const submit = form.handleSubmit((values) => save.mutate(values));
  return { form, submit, isSaving: save.isPending, refusal: save.refusal };
}

export function useAddressChange(email, onChanged) {
  const form = useSchemaForm(emailChangeSchema, { email, password: '' });
  return useAddressForm(form, replaceAddress, () => {
    onChanged();
    showToast('Address saved');
  });
}

export function useAddressConfirmation() {
  const form = useSchemaForm(emailConfirmationSchema, { code: '' });
  return useAddressForm(form, confirmAddress, () => showToast('Address confirmed'));
}

export const useConfirmationCode = (onSent) =>
  useAction({ mutationFn: requestConfirmationCode, inlineRefusal: true, onSuccess: onSent });

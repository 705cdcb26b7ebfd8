import { passwordResetSchema } from '@golf-community/rules/schemas/account';
import { useState } from 'react';
import { askProvider } from '../../helpers/Device/providerSignIn.helper';
import {
  authenticateByEmail,
  authenticateByIdToken,
  authenticateByResetCode,
  requestResetCode,
} from '../../services/Account/account.api';
import useAction from '../Common/useAction';
import { useSchemaForm } from '../Common/useSchemaForm';
import useSession from './useSession';

/** `authenticate` resolves to a session, or to null if the golfer backed out. What was typed is not kept in the cache. */
function useSignIn(authenticate) {
  const { beginSession } = useSession();
  return useAction({
    mutationFn: authenticate,
    onSuccess: (session) => session && beginSession(session),
    inlineRefusal: true,
    gcTime: 0,
  });
}

export function useEmailSignIn() {
  return useSignIn(authenticateByEmail);
}

export function useProviderSignIn() {
  return useSignIn(async (provider) => {
    const proof = await askProvider(provider);
    return proof && authenticateByIdToken(proof);
  });
}

/** Asking for a code, then choosing a password with it, which signs the golfer in. */
export function usePasswordReset(email) {
  const form = useSchemaForm(passwordResetSchema, { email, code: '', password: '' });
  const [hasCode, setHasCode] = useState(false);
  const request = useAction({ mutationFn: requestResetCode, onSuccess: () => setHasCode(true), inlineRefusal: true });
  const signIn = useSignIn(authenticateByResetCode);

  async function askForCode() {
    signIn.reset();
    if (!request.isPending && (await form.trigger('email'))) request.mutate(form.getValues('email'));
  }

  return {
    form,
    hasCode,
    askForCode,
    skipAsking: () => setHasCode(true),
    isAsking: request.isPending,
    askedFor: request.isSuccess ? request.variables : null,
    submit: form.handleSubmit((values) => !signIn.isPending && signIn.mutate(values)),
    isSubmitting: signIn.isPending,
    refusal: signIn.refusal ?? request.refusal,
  };
}

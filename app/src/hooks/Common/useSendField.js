import { showFirstTryStands } from '../../helpers/Common/toast.helper';
import useAction from './useAction';
import useDraftId from './useDraftId';

/** An action that makes one thing from a form's only field, however often it is tried. */
export default function useSendField({ form, name, request, ...options }) {
  const sendWithId = useDraftId();
  return useAction({
    ...options,
    // Read here, so that Retry sends the field as it now stands.
    async mutationFn() {
      const typed = form.getValues(name).trim();
      const saved = await sendWithId({ [name]: typed }, request);
      if (saved[name] !== typed) showFirstTryStands();
      return saved;
    },
  });
}

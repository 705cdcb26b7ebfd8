import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { showToast } from '../../helpers/Common/toast.helper';

/** A form checked by the same schema that the server uses. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** A save button's `busy` and `onPress`. If `save(values)` rejects, that is shown and the form keeps what was typed. */
export function useFormSave(form, save) {
  return {
    busy: form.formState.isSubmitting,
    onPress: form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        showToast(error.message);
      }
    }),
  };
}

import { showToast } from '../../helpers/Common/toast.helper';

/** A save button's `busy` and `onPress`. If `save(values)` rejects, that is shown and the form keeps what was typed. */
export default function useFormSave(form, save) {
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

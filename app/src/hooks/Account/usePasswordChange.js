import { passwordChangeSchema } from '@golf-community/rules/schemas/account';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../helpers/Common/toast.helper';
import { replacePassword } from '../../services/Account/account.api';
import useAction from '../Common/useAction';
import useSchemaForm from '../Common/useSchemaForm';

export default function usePasswordChange() {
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

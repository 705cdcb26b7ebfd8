import { passwordProofSchema } from '@golf-community/rules/schemas/account';
import { PasswordField } from '../../components/Account/CredentialFields';
import { Button, Notice, Page, QueryState, Text } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { DELETE_QUESTION, useDeleteAccount } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import { useSignInMethods } from '../../hooks/Account/useSignInMethods';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';

function PasswordProof({ deletion }) {
  const form = useSchemaForm(passwordProofSchema, { password: '' });
  const submit = form.handleSubmit((proof) => deletion.mutate(proof));
  return (
    <>
      <PasswordField form={form} onSubmitEditing={submit} />
      <Button kind="danger" label="Delete for good" busy={deletion.isPending} onPress={submit} />
    </>
  );
}

function ProviderProof({ deletion }) {
  const button = (provider) => (
    <Button
      key={provider.name}
      kind="danger"
      label={`Sign in with ${provider.name} and delete`}
      busy={deletion.isPending}
      onPress={() => deletion.mutate({ provider })}
    />
  );
  const noneAnswers = <Notice tint="warning" message="Your sign-in provider is not answering. Try again later." />;
  return (
    <QueryState query={useSignInMethods()}>
      {({ providers }) => (providers.length > 0 ? providers.map(button) : noneAnswers)}
    </QueryState>
  );
}

export default function ProveAndDeleteScreen({ navigation }) {
  const { email, displayName } = useSession().user;
  const deletion = useDeleteAccount(() => navigation.popTo(ROUTES.TABS, { screen: ROUTES.COURSES }));
  return (
    <Page title="Delete account" subtitle={email ?? displayName}>
      <Text>{DELETE_QUESTION.message}</Text>
      <Text tone="second">
        This cannot be undone, so {email ? 'enter your password' : 'sign in again'} to show that it is you.
      </Text>
      {deletion.refusal && <Notice tint="bad" message={deletion.refusal.message} />}
      {email ? <PasswordProof deletion={deletion} /> : <ProviderProof deletion={deletion} />}
    </Page>
  );
}

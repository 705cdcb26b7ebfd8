import { credentialsSchema } from '@golf-community/rules/schemas/account';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { openPage } from '../../helpers/Account/pages.helper';
import { useEmailSignIn } from '../../hooks/Account/useSignIn';
import { useSignInMethods } from '../../hooks/Account/useSignInMethods';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import styles from '../../styles/Account/entrance.styles';
import { Button, Notice, Page, Row, Stack, Text } from '../Common';
import { EmailField, PasswordField } from './CredentialFields';
import ProviderButtons from './ProviderButtons';
import ResetPasswordPage from './ResetPasswordPage';

const RETURNING = { title: 'Welcome back', submit: 'Sign in', other: 'New here? Create an account' };
const JOINING = { title: 'Join Golf Community', submit: 'Create account', other: 'I already have an account' };

function Terms() {
  return (
    <Stack gap="none">
      <Text variant="small" tone="onDarkSecond" centred>
        By joining you accept the terms of use.
      </Text>
      <Row wrap gap="none" style={styles.pageLinks}>
        <Button compact role="link" kind="quietOnDark" label="Terms of use" onPress={() => openPage('terms')} />
        <Button compact role="link" kind="quietOnDark" label="Privacy policy" onPress={() => openPage('privacy')} />
      </Row>
    </Stack>
  );
}

export default function CredentialsPage({ startsNew }) {
  const form = useSchemaForm(credentialsSchema, { email: '', password: '', create: startsNew });
  const creating = useWatch({ control: form.control, name: 'create' });
  const [resetting, setResetting] = useState(false);
  const signIn = useEmailSignIn();
  const hasProviders = useSignInMethods().data?.providers.length > 0;
  const words = creating ? JOINING : RETURNING;
  const submit = form.handleSubmit((credentials) => !signIn.isPending && signIn.mutate(credentials));

  function switchMode() {
    signIn.reset();
    form.clearErrors();
    form.setValue('create', !creating);
  }

  if (resetting) return <ResetPasswordPage email={form.getValues('email')} onBack={() => setResetting(false)} />;

  return (
    <Page dark closes>
      <View style={styles.column}>
        <View style={styles.welcome}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Text role="heading" variant="title" tone="onDark" centred>
            {words.title}
          </Text>
          <Text tone="onDarkSecond" centred>
            Your rounds, handicap and friends.
          </Text>
        </View>
        {signIn.refusal && <Notice tint="bad" message={signIn.refusal.message} />}
        <EmailField dark form={form} next="password" />
        <PasswordField dark isNew={creating} form={form} onSubmitEditing={submit} />
        {!creating && (
          <Button
            compact
            kind="quietOnDark"
            label="Forgot your password?"
            onPress={() => setResetting(true)}
            style={styles.forgotten}
          />
        )}
        <Button kind="sky" label={words.submit} busy={signIn.isPending} onPress={submit} />
        {(creating || hasProviders) && <Terms />}
        <ProviderButtons />
        <Button kind="quietOnDark" label={words.other} onPress={switchMode} />
      </View>
    </Page>
  );
}

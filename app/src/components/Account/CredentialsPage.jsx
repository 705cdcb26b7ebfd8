import { credentialsSchema } from '@golf-community/rules/schemas/account';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { useEmailSignIn } from '../../hooks/Account/useSignIn';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import styles from '../../styles/Account/entrance.styles';
import { Button, Notice, Page, Text } from '../Common';
import { EmailField, PasswordField } from './CredentialFields';
import ProviderButtons from './ProviderButtons';
import ResetPasswordPage from './ResetPasswordPage';

const RETURNING = { title: 'Welcome back', submit: 'Sign in', other: 'New here? Create an account' };
const JOINING = { title: 'Join Golf Community', submit: 'Create account', other: 'I already have an account' };

export default function CredentialsPage({ startsNew }) {
  const form = useSchemaForm(credentialsSchema, { email: '', password: '', create: startsNew });
  const creating = useWatch({ control: form.control, name: 'create' });
  const [resetting, setResetting] = useState(false);
  const signIn = useEmailSignIn();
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
        <ProviderButtons />
        <Button kind="quietOnDark" label={words.other} onPress={switchMode} />
      </View>
    </Page>
  );
}

import { credentialsSchema } from '@golf-community/rules/schemas/account';
import { useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import mark from '../../../assets/mark.png';
import useEmailSignIn from '../../hooks/useEmailSignIn';
import useSchemaForm from '../../hooks/useSchemaForm';
import styles from '../../styles/entrance.styles';
import { Button, Notice, Page, Text } from '../Common';
import { FormField } from '../Form';

const RETURNING = { title: 'Welcome back', submit: 'Sign in', other: 'New here? Create an account' };
const JOINING = { title: 'Join Golf Community', submit: 'Create account', other: 'I already have an account' };

export default function CredentialsPage({ startsNew }) {
  const form = useSchemaForm(credentialsSchema, { email: '', password: '', create: startsNew });
  const creating = useWatch({ control: form.control, name: 'create' });
  const signIn = useEmailSignIn();
  const words = creating ? JOINING : RETURNING;
  const submit = form.handleSubmit((credentials) => !signIn.isPending && signIn.mutate(credentials));

  function switchMode() {
    signIn.reset();
    form.clearErrors();
    form.setValue('create', !creating);
  }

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
        <FormField
          dark
          form={form}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          dark
          secret
          form={form}
          name="password"
          label="Password"
          hint={creating ? 'At least 8 characters.' : undefined}
          autoComplete={creating ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Button kind="sky" label={words.submit} busy={signIn.isPending} onPress={submit} />
        <Button kind="quietOnDark" label={words.other} onPress={switchMode} />
      </View>
    </Page>
  );
}

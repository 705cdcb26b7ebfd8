import { CODE_MINUTES } from '@golf-community/rules/schemas/account';
import { View } from 'react-native';
import { usePasswordReset } from '../../hooks/Account/useSignIn';
import { useSignInMethods } from '../../hooks/Account/useSignInMethods';
import styles from '../../styles/Account/entrance.styles';
import { Button, Notice, Page, QueryState, Stack, Text } from '../Common';
import { CodeField, EmailField, PasswordField } from './CredentialFields';

const WHERE_CODES_COME_FROM = {
  email:
    'We will email you a code to choose a new one. If you never confirmed your address, ask your club for the code.',
  operator: 'This server sends no email. Ask your club, or whoever runs it, for a reset code, and enter it here.',
};

const sentTo = (email) =>
  `If ${email.trim()} is a confirmed address, a ${CODE_MINUTES}-minute code is on its way. If not, ask your club for one.`;

function AskForCode({ reset }) {
  return (
    <>
      <EmailField dark form={reset.form} onSubmitEditing={reset.askForCode} />
      {reset.refusal && <Notice tint="bad" message={reset.refusal.message} />}
      <Button kind="sky" label="Email me a code" busy={reset.isAsking} onPress={reset.askForCode} />
      <Button kind="quietOnDark" label="I already have a code" onPress={reset.skipAsking} />
    </>
  );
}

function EnterCode({ reset, canResend }) {
  const { form, submit } = reset;
  return (
    <>
      <EmailField dark form={form} next="code" />
      <CodeField dark form={form} next="password" />
      <PasswordField dark isNew form={form} label="New password" onSubmitEditing={submit} />
      {reset.refusal && <Notice tint="bad" message={reset.refusal.message} />}
      <Button kind="sky" label="Save and sign in" busy={reset.isSubmitting} onPress={submit} />
      {canResend && (
        <Button kind="quietOnDark" label="Send a new code" busy={reset.isAsking} onPress={reset.askForCode} />
      )}
    </>
  );
}

function ResetForm({ email, source }) {
  const reset = usePasswordReset(email);
  const isByEmail = source === 'email';
  return (
    <View style={styles.column}>
      <Stack gap="sm">
        <Text role="heading" variant="title" tone="onDark">
          Reset your password
        </Text>
        <Text tone="onDarkSecond" aria-live="polite">
          {reset.askedFor ? sentTo(reset.askedFor) : WHERE_CODES_COME_FROM[source]}
        </Text>
      </Stack>
      {isByEmail && !reset.hasCode ? <AskForCode reset={reset} /> : <EnterCode reset={reset} canResend={isByEmail} />}
    </View>
  );
}

export default function ResetPasswordPage({ email, onBack }) {
  const methods = useSignInMethods();
  // The shared loading and offline states are drawn for a light page.
  return (
    <Page dark={Boolean(methods.data)} onBack={onBack}>
      <QueryState query={methods}>
        {({ passwordReset }) => <ResetForm email={email} source={passwordReset} />}
      </QueryState>
    </Page>
  );
}

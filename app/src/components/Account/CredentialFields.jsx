import { MIN_PASSWORD_LENGTH } from '@golf-community/rules/schemas/account';
import { FormField } from '../Common/Form';

/** Text that the keyboard must leave as typed. Its Enter key moves to the field named `next`, or else submits. */
function VerbatimField({ form, next, ...props }) {
  const enterKey = next
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) }
    : { enterKeyHint: 'go' };
  return <FormField form={form} autoCapitalize="none" autoCorrect={false} {...enterKey} {...props} />;
}

export function EmailField(props) {
  return <VerbatimField name="email" label="Email" inputMode="email" autoComplete="email" {...props} />;
}

export function CodeField(props) {
  return <VerbatimField name="code" label="Code" autoComplete="one-time-code" autoCapitalize="characters" {...props} />;
}

export function PasswordField({ isNew, ...props }) {
  return (
    <VerbatimField
      secret
      name="password"
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}

import { CODE_MINUTES } from '@golf-community/rules/schemas/account';
import { useState } from 'react';
import { CodeField, EmailField, PasswordField } from '../../components/Account/CredentialFields';
import { Badge, Button, Notice, Page, Panel, Sheet, Text } from '../../components/Common';
import { useAddressChange, useAddressConfirmation, useConfirmationCode } from '../../hooks/Account/useEmailAddress';
import useSession from '../../hooks/Account/useSession';
import { useUnconfirmedAddress } from '../../hooks/Account/useSignInMethods';
import { confirmDiscard } from '../../hooks/Common/useDiscardWarning';

function CodeEntry() {
  const { form, submit, isSaving, refusal } = useAddressConfirmation();
  return (
    <>
      <CodeField form={form} hint={`Only the newest works, for ${CODE_MINUTES} minutes.`} onSubmitEditing={submit} />
      {refusal && <Notice tint="bad" message={refusal.message} />}
      <Button label="Confirm" busy={isSaving} onPress={submit} />
    </>
  );
}

function AddressConfirmation() {
  const [hasCode, setHasCode] = useState(false);
  const request = useConfirmationCode(() => setHasCode(true));
  return (
    <>
      <Text tone="second" aria-live="polite">
        {request.isSuccess
          ? 'A code is on its way to this address.'
          : 'Until you confirm it, a forgotten password cannot be reset by email.'}
      </Text>
      {hasCode && <CodeEntry />}
      {request.refusal && <Notice tint="bad" message={request.refusal.message} />}
      <Button
        kind={hasCode ? 'quiet' : 'primary'}
        label={hasCode ? 'Send a new code' : 'Email me a code'}
        busy={request.isPending}
        onPress={request.mutate}
      />
      {!hasCode && <Button kind="quiet" label="I already have a code" onPress={() => setHasCode(true)} />}
    </>
  );
}

function AddressSheet({ email, onClose }) {
  const { form, submit, isSaving, refusal } = useAddressChange(email, onClose);
  const { isDirty } = form.formState;
  return (
    <Sheet
      title="Change address"
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label="Save address" busy={isSaving} onPress={submit} />}
    >
      {refusal && <Notice tint="bad" message={refusal.message} />}
      <EmailField form={form} label="New address" next="password" />
      <PasswordField form={form} onSubmitEditing={submit} />
    </Sheet>
  );
}

export default function EmailAddressScreen() {
  const { email, emailConfirmed } = useSession().user;
  const unconfirmed = useUnconfirmedAddress();
  const [isChanging, setChanging] = useState(false);

  if (!email) {
    return (
      <Page title="Email address">
        <Notice message="You sign in through a provider, so this account has no address." />
      </Page>
    );
  }
  return (
    <Page title="Email address">
      <Panel>
        <Text variant="strong">{email}</Text>
        {emailConfirmed && <Badge label="Confirmed" tint="good" />}
        {unconfirmed && <Badge label="Not confirmed" tint="warning" />}
        <Text variant="small" tone="third">
          You sign in with this address. Other golfers never see it.
        </Text>
        <Button kind="secondary" label="Change address" onPress={() => setChanging(true)} />
      </Panel>
      {unconfirmed && <AddressConfirmation key={email} />}
      {isChanging && <AddressSheet email={email} onClose={() => setChanging(false)} />}
    </Page>
  );
}

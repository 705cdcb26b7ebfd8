import { PasswordField } from '../../components/Account/CredentialFields';
import { Button, Notice, Page, Stack, Text } from '../../components/Common';
import { usePasswordChange } from '../../hooks/Account/useAccount';

export default function ChangePasswordScreen() {
  const { form, submit, isSaving, refusal } = usePasswordChange();
  return (
    <Page title="Change password" footer={<Button label="Save password" busy={isSaving} onPress={submit} />}>
      <Stack gap="lg">
        {refusal && <Notice tint="bad" message={refusal.message} />}
        <PasswordField form={form} name="currentPassword" label="Current password" next="password" />
        <PasswordField isNew form={form} label="New password" onSubmitEditing={submit} />
        <Text variant="small" tone="third">
          You stay signed in here, and are signed out everywhere else.
        </Text>
      </Stack>
    </Page>
  );
}

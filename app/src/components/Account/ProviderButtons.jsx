import { View } from 'react-native';
import { useProviderSignIn } from '../../hooks/Account/useSignIn';
import { useSignInMethods } from '../../hooks/Account/useSignInMethods';
import styles from '../../styles/Account/entrance.styles';
import { Button, Notice, Row, Stack, Text } from '../Common';

/** Draws nothing unless the operator has set up a provider. */
export default function ProviderButtons() {
  const providers = useSignInMethods().data?.providers ?? [];
  const signIn = useProviderSignIn();
  if (providers.length === 0) return null;

  return (
    <Stack>
      <Row gap="md">
        <View style={styles.orRule} />
        <Text variant="small" tone="onDarkSecond">
          or
        </Text>
        <View style={styles.orRule} />
      </Row>
      {signIn.refusal && <Notice tint="bad" message={signIn.refusal.message} />}
      {providers.map((provider) => (
        <Button
          key={provider.name}
          kind="secondary"
          label={`Continue with ${provider.name}`}
          busy={signIn.isPending && signIn.variables.name === provider.name}
          onPress={() => !signIn.isPending && signIn.mutate(provider)}
        />
      ))}
    </Stack>
  );
}

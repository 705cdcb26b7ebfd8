import { useNavigation } from '@react-navigation/native';
import { Image } from 'react-native';
import mark from '../../../../assets/mark.png';
import { ROUTES } from '../../../constants/routes.constants';
import useSession from '../../../hooks/Account/useSession';
import styles from '../../../styles/Account/entrance.styles';
import { Button, ListRow, Panel, RowGroup, Stack, Text } from '../index';

const PERKS = [
  { icon: 'cloud-check-outline', title: 'Score with no signal', subtitle: 'Alone, four-ball, group or tournament' },
  { icon: 'trending-down', title: 'An automatic handicap', subtitle: 'Updated after every round you submit' },
  { icon: 'account-group-outline', title: 'Follow friends live', subtitle: 'Hole by hole, wherever they play' },
];

/** Stands in for a members-only screen, which takes its place as soon as the golfer has signed in. */
export default function SignInPrompt({ reason = 'to continue' }) {
  const navigation = useNavigation();
  const { needsProfile } = useSession();
  const open = (params) => () => navigation.navigate(ROUTES.SIGN_IN, params);

  return (
    <>
      <Panel dark style={styles.prompt}>
        <Image aria-hidden source={mark} style={styles.promptMark} />
        <Text role="heading" aria-level={2} variant="title" tone="onDark">
          {`${needsProfile ? 'Finish your profile' : 'Sign in'} ${reason}`}
        </Text>
        <Stack gap="sm" style={styles.promptButtons}>
          <Button kind="sky" label={needsProfile ? 'Continue' : 'Sign in to your account'} onPress={open()} />
          {!needsProfile && <Button kind="onDark" label="Create an account" onPress={open({ mode: 'create' })} />}
        </Stack>
      </Panel>
      <RowGroup>
        {PERKS.map((perk) => (
          <ListRow key={perk.title} {...perk} />
        ))}
      </RowGroup>
    </>
  );
}

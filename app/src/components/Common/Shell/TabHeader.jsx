import { formatHandicap } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUTES } from '../../../constants/routes.constants';
import { useUnreadCount } from '../../../hooks/Account/useInbox';
import useSession from '../../../hooks/Account/useSession';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Common/page.styles';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';

function InboxBell() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      count={unread}
      onPress={() => navigation.navigate(ROUTES.INBOX)}
    />
  );
}

function IndexPill({ index }) {
  const navigation = useNavigation();
  const shown = formatHandicap(index);
  return (
    <Tappable
      label={index == null ? 'HCP: no handicap index yet' : `HCP ${shown}: your handicap index`}
      onPress={() => navigation.navigate(ROUTES.HANDICAP)}
      style={styles.headerTarget}
    >
      <Row style={styles.indexPill}>
        <Text variant="tag" tone="accent" maxFontSizeMultiplier={1.2}>
          HCP
        </Text>
        <Text variant="label" figures maxFontSizeMultiplier={1.2}>
          {shown}
        </Text>
      </Row>
    </Tappable>
  );
}

export default function TabHeader({ title }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { user } = useSession();

  return (
    <View style={[layout.column, layout.row, styles.tabHeaderRow, { marginTop: top }]}>
      <Text role="heading" variant="title" fill numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {user ? (
        <>
          <IndexPill index={user.handicapIndex} />
          <InboxBell />
          <Tappable onPress={() => navigation.navigate(ROUTES.PROFILE)} style={styles.headerTarget}>
            <Avatar label="Profile" name={user.displayName} uri={user.avatarUrl} size={34} tint="dark" />
          </Tappable>
        </>
      ) : (
        <Tappable
          label="Sign in"
          onPress={() => navigation.navigate(ROUTES.SIGN_IN)}
          style={[styles.headerTarget, styles.signInPill]}
        >
          <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4} style={styles.indexPill}>
            Sign in
          </Text>
        </Tappable>
      )}
    </View>
  );
}

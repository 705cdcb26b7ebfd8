import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useSession from '../../../hooks/Account/useSession';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Common/page.styles';
import Avatar from '../Avatar';
import Tappable from '../Tappable';
import Text from '../Text';
import InboxBell from './InboxBell';
import IndexPill from './IndexPill';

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
          <Tappable onPress={() => navigation.navigate('Profile')} style={styles.headerTarget}>
            <Avatar label="Profile" name={user.displayName} uri={user.avatarUrl} size={34} tint="dark" />
          </Tappable>
        </>
      ) : (
        <Tappable
          label="Sign in"
          onPress={() => navigation.navigate('SignIn')}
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

import { formatHandicap } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { FriendshipButtons } from '../../components/Circle/Friends/FriendshipRow';
import MoreMenu from '../../components/Circle/Moderation/MoreMenu';
import { Avatar, Button, ListRow, Page, Panel, RowGroup, Stack, Text, WaitingPage } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { countryName } from '../../helpers/Common/countries.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import useSession from '../../hooks/Account/useSession';
import { useFriends, useGolfer } from '../../hooks/Circle/useFriends';
import styles from '../../styles/Circle/friends.styles';

const RELATIONS = { friend: 'Your friend', received: 'Wants to be friends', sent: 'You asked to be friends' };

function GolferPage({ profile }) {
  const navigation = useNavigation();
  const isMe = useSession().user.id === profile.id;
  const circle = useFriends();
  const golfer = { ...circle.everyone.find(({ id }) => id === profile.id), ...profile };
  const { homeCourse, relation } = golfer;

  return (
    <Page
      title="Golfer"
      action={<MoreMenu kind="profile" author={golfer} onBlocked={navigation.goBack} style={null} />}
    >
      <Panel>
        <Stack gap="sm" style={styles.profile}>
          <Avatar name={golfer.displayName} uri={golfer.avatarUrl} size={88} tint="dark" />
          <Text variant="heading" centred>
            {golfer.displayName}
          </Text>
          <Text tone="third" centred>
            {dotted([RELATIONS[relation], countryName(golfer.country)])}
          </Text>
          {isMe && (
            <Button
              compact
              kind="secondary"
              label="Edit profile"
              onPress={() => navigation.navigate(ROUTES.EDIT_PROFILE)}
            />
          )}
          {!isMe && circle.data && <FriendshipButtons roomy golfer={golfer} />}
        </Stack>
      </Panel>
      <RowGroup>
        {relation === 'friend' && (
          <ListRow icon="chart-line" title="Handicap index" value={formatHandicap(golfer.handicapIndex)} />
        )}
        {homeCourse && (
          <ListRow
            icon="golf"
            title="Home course"
            subtitle={homeCourse.name}
            onPress={() => navigation.navigate(ROUTES.COURSE, { courseId: homeCourse.id })}
          />
        )}
        <ListRow icon="calendar-check-outline" title="Joined" subtitle={formatDate(golfer.joinedOn)} />
      </RowGroup>
    </Page>
  );
}

export default function GolferScreen({ route }) {
  const profile = useGolfer(route.params.golferId);
  const isReadable = profile.data && profile.error?.status !== 404;
  return isReadable ? <GolferPage profile={profile.data} /> : <WaitingPage title="Golfer" query={profile} />;
}

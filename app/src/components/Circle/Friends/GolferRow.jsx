import { formatHandicap } from '@golf-community/rules/common/format';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { countryName } from '../../../helpers/Common/countries.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import useOpenGolfer from '../../../hooks/Circle/useOpenGolfer';
import styles from '../../../styles/Circle/friends.styles';
import { Avatar, ListRow, Row } from '../../Common';

export function PlainGolferRow({ golfer, ...row }) {
  const index = golfer.handicapIndex != null && `Index ${formatHandicap(golfer.handicapIndex)}`;
  const joined = golfer.hasNamesake && `Joined ${formatDate(golfer.joinedOn)}`;
  return (
    <ListRow
      leading={<Avatar name={golfer.displayName} uri={golfer.avatarUrl} />}
      title={golfer.displayName}
      subtitle={dotted([index, golfer.homeCourse?.name, countryName(golfer.country), joined])}
      {...row}
    />
  );
}

/** Opens the golfer's profile. `trailing` stands beside the link, since a screen reader cannot reach buttons inside one. */
export default function GolferRow({ golfer, trailing }) {
  const openGolfer = useOpenGolfer();
  return (
    <Row gap="none" style={styles.golferRow}>
      <PlainGolferRow
        role="link"
        golfer={golfer}
        trailing={null}
        onPress={() => openGolfer(golfer.id)}
        style={styles.golferLink}
      />
      {trailing}
    </Row>
  );
}

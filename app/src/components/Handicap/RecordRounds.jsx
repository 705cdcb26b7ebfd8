import { ROUNDS_IN_RECORD } from '@golf-community/rules/handicap/handicap';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { formatDifferential } from '../../helpers/Handicap/handicapText.helper';
import styles from '../../styles/Handicap/handicap.styles';
import { ListRow, RowGroup, Section, Text } from '../Common';

export default function RecordRounds({ rounds }) {
  const navigation = useNavigation();
  return (
    <Section title={rounds.length === ROUNDS_IN_RECORD ? `Last ${rounds.length} rounds` : 'Submitted rounds'}>
      <Text variant="small" tone="third">
        Each with its differential. Tap one for the working.
      </Text>
      <RowGroup>
        {rounds.map((round, position) => (
          <ListRow
            key={round.roundId}
            leading={<Differential {...round} />}
            title={round.courseName}
            subtitle={dotted([
              formatDate(round.playedAt),
              round.gross === round.adjustedGross ? round.gross : `${round.adjustedGross} adjusted`,
              position === ROUNDS_IN_RECORD - 1 && 'Next to drop out',
            ])}
            onPress={() => navigation.navigate(ROUTES.ROUND_WORKING, { roundId: round.roundId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Differential({ differential, counts }) {
  return (
    <View style={[styles.differential, counts && styles.countingDifferential]}>
      <Text variant="strong" tone={counts ? 'onDark' : 'second'} figures centred>
        {formatDifferential(differential)}
      </Text>
      {counts && (
        <Text variant="tag" tone="sky" centred>
          Counts
        </Text>
      )}
    </View>
  );
}

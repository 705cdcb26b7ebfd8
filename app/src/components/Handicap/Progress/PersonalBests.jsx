import { formatToPar } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { BEST_LABELS } from '../../../constants/progress.constants';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Courses/courseText.helper';
import { ListRow, RowGroup, Section } from '../../Common';

export default function PersonalBests({ bests }) {
  const navigation = useNavigation();
  if (bests.length === 0) return null;
  return (
    <Section title="Personal bests">
      <RowGroup>
        {bests.map(({ kind, value, roundId, courseName, playedAt }) => (
          <ListRow
            key={kind}
            title={BEST_LABELS[kind]}
            subtitle={dotted([formatDate(playedAt), courseName])}
            value={kind === 'toPar' ? formatToPar(value) : value}
            onPress={() => navigation.navigate('RoundSummary', { roundId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

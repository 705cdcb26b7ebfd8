import { formatToPar } from '@golf-community/rules/common/format';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { whenPlayed } from '../../../helpers/Handicap/handicapText.helper';
import { ListRow, RowGroup, Section } from '../../Common';

const BEST_LABELS = {
  gross: 'Lowest round',
  toPar: 'Best to par',
  nine: 'Lowest nine',
  putts: 'Fewest putts',
  fairways: 'Most fairways',
  greens: 'Most greens',
  birdies: 'Most birdies',
};

export default function PersonalBests({ bests }) {
  const navigation = useNavigation();
  if (bests.length === 0) return null;
  return (
    <Section title="Personal bests">
      <RowGroup>
        {bests.map(({ kind, value, roundId, scoreId, courseName, playedAt }) => (
          <ListRow
            key={kind}
            title={BEST_LABELS[kind]}
            subtitle={dotted([formatDate(whenPlayed({ scoreId, playedAt })), courseName])}
            value={kind === 'toPar' ? formatToPar(value) : value}
            onPress={() =>
              scoreId
                ? navigation.navigate(ROUTES.PAST_SCORE, { scoreId })
                : navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

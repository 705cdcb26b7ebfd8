import { ROUNDS_IN_RECORD } from '@golf-community/rules/handicap/handicap';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { formatDifferential, INDEX_NAMES, whenPlayed } from '../../helpers/Handicap/handicapText.helper';
import styles from '../../styles/Handicap/handicap.styles';
import { ListRow, RowGroup, Section, Segments, Text } from '../Common';

const RECORDS = ['app', 'whs'].map((value) => ({ value, label: INDEX_NAMES[value] }));

const isTotalOrNine = (score) => Boolean(score.scoreId) || score.holes === 9;

/** The scores behind the app's index or, where totals and nines make them differ, behind the WHS estimate. */
export default function RecordRounds({ record: { rounds, whs }, inUse }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(null);
  if (rounds.length + whs.scores.length === 0) return null;

  const differ = whs.scores.some(isTotalOrNine);
  const hasBoth = differ && rounds.length > 0;
  const usual = differ && inUse !== 'app' ? 'whs' : 'app';
  const shown = (hasBoth && chosen) || usual;
  const scores = shown === 'whs' ? whs.scores : rounds;
  const shortTitle = differ ? 'Your scores' : 'Submitted rounds';
  const open = (score) =>
    isTotalOrNine(score)
      ? navigation.navigate(ROUTES.WHS_WORKING, { scoreId: score.scoreId ?? score.roundId })
      : navigation.navigate(ROUTES.ROUND_WORKING, { roundId: score.roundId });

  return (
    <Section title={scores.length === ROUNDS_IN_RECORD ? `Last ${scores.length} rounds` : shortTitle}>
      {hasBoth && <Segments label="Scores behind" options={RECORDS} value={shown} onChange={setChosen} />}
      <Text variant="small" tone="third">
        Each with its differential. Tap one for the working.
      </Text>
      <RowGroup>
        {scores.map((score, position) => (
          <ListRow
            key={score.scoreId ?? score.roundId}
            leading={<Differential {...score} />}
            title={score.courseName}
            subtitle={dotted([
              formatDate(whenPlayed(score)),
              score.gross === score.adjustedGross ? score.gross : `${score.adjustedGross} adjusted`,
              score.holes === 9 && '9 holes',
              position === ROUNDS_IN_RECORD - 1 && 'Next to drop out',
            ])}
            onPress={() => open(score)}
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

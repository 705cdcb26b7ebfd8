import { isRated, teeTitle } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { Empty, ListRow, Panel, QueryState, RowGroup, SwitchRow, Text } from '../../components/Common';
import RatingSheet from '../../components/Courses/Scorecard/RatingSheet';
import ScorecardSheet from '../../components/Courses/Scorecard/ScorecardSheet';
import ScorecardTable from '../../components/Courses/Scorecard/ScorecardTable';
import TeeChoice from '../../components/Courses/Scorecard/TeeChoice';
import RoundPage from '../../components/Scoring/RoundPage';
import { showToast } from '../../helpers/Common/toast.helper';
import { ratingText } from '../../helpers/Courses/courseText.helper';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useRoundTee } from '../../hooks/Scoring/useRoundEdits';

function TeeCorrections({ card, teeSetId, onChooseTee }) {
  const { tee, tees, course, correct, keeps, setKeeps } = useRoundTee(card, teeSetId);
  const [unit] = useLengthUnit();
  const [editing, setEditing] = useState(null);
  if (!tee) return <Empty title="Nobody in this round plays from that tee" />;

  async function save(corrected) {
    await correct(corrected);
    showToast('Saved. This round has been scored again.');
  }
  const sheet = { course: keeps ? course : null, tee, onSave: save, onClose: () => setEditing(null) };

  return (
    <>
      <TeeChoice tees={tees} tee={tee} onChange={onChooseTee} />
      <Text tone="second">
        A change applies to everyone in this round who plays from this tee ({teeTitle(tee)}) and has not submitted.
        Earlier rounds stay as they are.
      </Text>
      <RowGroup>
        <ListRow
          title={isRated(tee) ? 'Rating and slope' : 'Add the rating and slope'}
          value={isRated(tee) ? ratingText(tee) : null}
          onPress={() => setEditing('rating')}
        />
        <ListRow title="Pars and stroke indexes" onPress={() => setEditing('scorecard')} />
      </RowGroup>
      {card.courseId ? (
        <Panel>
          <SwitchRow label="Keep for next time" hint="Saved to this course as well" value={keeps} onChange={setKeeps} />
        </Panel>
      ) : null}
      <ScorecardTable tee={tee} tees={[tee]} unit={unit} />
      {editing === 'rating' && <RatingSheet {...sheet} />}
      {editing === 'scorecard' && <ScorecardSheet {...sheet} />}
    </>
  );
}

export default function RoundTeeScreen({ route, navigation }) {
  const { roundId, teeSetId } = route.params;
  const round = useRound(roundId);
  return (
    <RoundPage title="Correct the card" subtitle={round.data?.courseName}>
      <QueryState query={round}>
        {(card) => (
          <TeeCorrections
            card={card}
            teeSetId={teeSetId}
            onChooseTee={(id) => navigation.setParams({ teeSetId: id })}
          />
        )}
      </QueryState>
    </RoundPage>
  );
}

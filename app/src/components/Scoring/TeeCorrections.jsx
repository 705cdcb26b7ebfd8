import { isRated } from '@golf-community/rules/courses/tees';
import { useState } from 'react';
import { showToast } from '../../helpers/Common/toast.helper';
import { ratingText, teeTitle } from '../../helpers/Courses/courseText.helper';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import useRoundTee from '../../hooks/Scoring/useRoundTee';
import { Card, Empty, ListRow, RowGroup, SwitchRow, Text } from '../Common';
import RatingSheet from '../Courses/Scorecard/RatingSheet';
import TeeCardSheet from '../Courses/Scorecard/ScorecardSheet';
import PrintedCard from '../Courses/Scorecard/ScorecardTable';

export default function TeeCorrections({ card, teeSetId }) {
  const { tee, correct, keeps, setKeeps } = useRoundTee(card, teeSetId);
  const [unit] = useLengthUnit();
  const [editing, setEditing] = useState(null);
  if (!tee) return <Empty title="Nobody in this round plays from that tee" />;

  async function save(corrected) {
    await correct(corrected);
    showToast('Saved. This round has been scored again.');
  }
  const sheet = { tee, onSave: save, onClose: () => setEditing(null) };

  return (
    <>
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
        <ListRow title="Pars and stroke indexes" onPress={() => setEditing('card')} />
      </RowGroup>
      {card.courseId ? (
        <Card>
          <SwitchRow
            label="Keep for next time"
            hint="Saved as your own tee at this course"
            value={keeps}
            onChange={setKeeps}
          />
        </Card>
      ) : null}
      <PrintedCard tee={tee} tees={[tee]} unit={unit} />
      {editing === 'rating' && <RatingSheet {...sheet} />}
      {editing === 'card' && <TeeCardSheet {...sheet} />}
    </>
  );
}

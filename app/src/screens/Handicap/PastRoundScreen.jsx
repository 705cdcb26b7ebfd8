import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import { useEffect, useRef } from 'react';
import { Button, Empty, Page } from '../../components/Common';
import { DateField } from '../../components/Common/Form';
import HandicapTeeFields from '../../components/Handicap/HandicapTeeFields';
import SavedCard from '../../components/Handicap/SavedCard';
import StrokesField from '../../components/Scoring/Card/StrokesField';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { boxTotal } from '../../helpers/Scoring/paperCard.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import useHandicapTee from '../../hooks/Handicap/useHandicapTee';
import usePastRound from '../../hooks/Handicap/usePastRound';

export default function PastRoundScreen({ route }) {
  const scrollRef = useRef();
  const choice = useHandicapTee(route.params?.courseId);
  const pastRound = usePastRound(choice);
  const total = pastRound.boxes.includes(null) ? null : boxTotal(pastRound.boxes);
  useDiscardWarning(pastRound.boxes.some(Boolean));
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [pastRound.lastSaved]);

  return (
    <Page
      title="Add a past round"
      scrollRef={scrollRef}
      offlineNote="Cards are sent later."
      footer={
        <Button
          label={total ? `Submit ${total}` : 'Submit round'}
          disabled={!choice.played}
          busy={pastRound.isSaving}
          onPress={pastRound.submit}
        />
      }
    >
      {pastRound.lastSaved && <SavedCard {...pastRound.lastSaved} />}
      <HandicapTeeFields choice={choice} />
      {choice.played && (
        <>
          <DateField
            label="Date played"
            value={pastRound.date}
            min={FIRST_DAY}
            max={dayKey()}
            error={pastRound.errors.date}
            onChange={pastRound.setDate}
          />
          <StrokesField
            label="Strokes"
            holes={choice.played.holes}
            value={pastRound.boxes}
            error={pastRound.errors.boxes}
            onChange={pastRound.setBoxes}
          />
        </>
      )}
      {!choice.courseId && (
        <Empty icon="table-large" title="Copy a paper card" message="Choose the course, then type your 18 scores." />
      )}
    </Page>
  );
}

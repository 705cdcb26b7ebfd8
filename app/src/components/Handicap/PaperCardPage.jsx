import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import { useEffect, useRef, useState } from 'react';
import { dayKey } from '../../helpers/Common/calendar.helper';
import { partOn, partsOf } from '../../helpers/Handicap/pastRound.helper';
import { boxTotal } from '../../helpers/Scoring/paperCard.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useHandicapTee } from '../../hooks/Handicap/useHandicapTee';
import usePastRound from '../../hooks/Handicap/usePastRound';
import { Button, Empty, Page, Segments } from '../Common';
import { DateField } from '../Common/Form';
import StrokesField from '../Scoring/Card/StrokesField';
import HandicapTeeFields from './HandicapTeeFields';
import SavedCard from './SavedCard';

export default function PaperCardPage({ title, courseId, wayChoice }) {
  const scrollRef = useRef();
  const [part, setPart] = useState('all');
  const choice = useHandicapTee(courseId, part);
  const pastRound = usePastRound(choice, part);
  const total = pastRound.boxes.includes(null) ? null : boxTotal(pastRound.boxes);
  const hasUnsaved = pastRound.boxes.some(Boolean);
  useDiscardWarning(hasUnsaved);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [pastRound.lastSaved]);

  return (
    <Page
      title={title}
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
      {wayChoice(hasUnsaved)}
      <HandicapTeeFields choice={choice} />
      {choice.played && (
        <>
          <Segments
            label="Holes played"
            options={partsOf(choice.tee)}
            value={partOn(choice.tee, part)}
            onChange={setPart}
          />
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
        <Empty icon="table-large" title="Copy a paper card" message="Choose the course, then type your scores." />
      )}
    </Page>
  );
}

import { useState } from 'react';
import { useRoundDraft } from '../../../hooks/Rounds/useRoundDraft';
import { Button, Page, Section, Text } from '../../Common';
import JoinByCode from '../../Tournaments/Entries/JoinByCode';
import CourseAndTee from './CourseAndTee';
import CourseChooser from './CourseChooser';
import HandicapNotes from './HandicapNotes';
import Lineup from './Lineup';
import ModeChoice from './ModeChoice';
import RoundGames from './RoundGames';
import RoundOptions from './RoundOptions';

function NextStep({ setup, onChooseCourse }) {
  const { plan, isLoading, start } = setup;
  if (!plan) return <Button label="Choose a course" busy={isLoading} onPress={onChooseCourse} />;
  return (
    <>
      {plan.problem && (
        <Text role="alert" variant="small" tone="warning" centred>
          {plan.problem}
        </Text>
      )}
      <HandicapNotes setup={setup} />
      <Button label="Start round" disabled={Boolean(plan.problem)} onPress={start} />
    </>
  );
}

export default function RoundSetupPage({ makeDraft, courseId }) {
  const setup = useRoundDraft(makeDraft, courseId);
  const [isChoosing, setChoosing] = useState(false);
  const chooseCourse = () => setChoosing(true);
  const isTournament = setup.mode === 'tournament';

  return (
    <Page title="New round" footer={!isTournament && <NextStep setup={setup} onChooseCourse={chooseCourse} />}>
      {!isTournament && <CourseAndTee setup={setup} onChangeCourse={chooseCourse} />}
      {setup.plan && <Lineup setup={setup} />}
      <Section title="Game">
        <ModeChoice value={setup.mode} onChange={setup.chooseMode} />
        {setup.plan && <RoundGames setup={setup} />}
      </Section>
      {isTournament && <JoinByCode />}
      {setup.plan && <RoundOptions setup={setup} />}
      {isChoosing && <CourseChooser onPick={setup.chooseCourse} onClose={() => setChoosing(false)} />}
    </Page>
  );
}

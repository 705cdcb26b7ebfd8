import { GAMES } from '@golf-community/rules/games/games';
import { useState } from 'react';
import { useRoundDraft } from '../../../hooks/Rounds/useRoundDraft';
import { Button, Page, Section, Stack, Text } from '../../Common';
import GameChoice from '../../Games/GameChoice';
import JoinByCode from '../../Tournaments/Entries/JoinByCode';
import CourseAndTee from './CourseAndTee';
import CourseChooser from './CourseChooser';
import Lineup from './Lineup';
import ModeChoice from './ModeChoice';
import RoundOptions from './RoundOptions';

function MainGame({ setup: { draft, set } }) {
  const choose = (game) => set({ game, allowance: null });
  return (
    <Stack gap="xs">
      <GameChoice label="Game" mode={draft.mode} value={draft.game} onChange={choose} />
      <Text variant="small" tone="third">
        {GAMES[draft.game].rule}
      </Text>
    </Stack>
  );
}

function NextStep({ setup: { plan, isLoading, start }, onChooseCourse }) {
  if (!plan) return <Button label="Choose a course" busy={isLoading} onPress={onChooseCourse} />;
  return (
    <>
      {plan.problem && (
        <Text role="alert" variant="small" tone="warning" centred>
          {plan.problem}
        </Text>
      )}
      <Button label="Start round" disabled={Boolean(plan.problem)} onPress={start} />
    </>
  );
}

export default function RoundSetupPage({ makeDraft, courseId }) {
  const setup = useRoundDraft(makeDraft, courseId);
  const [isChoosing, setChoosing] = useState(false);
  const chooseCourse = () => setChoosing(true);
  const isTournament = setup.draft.mode === 'tournament';
  const isPlanned = !isTournament && Boolean(setup.plan);

  return (
    <Page title="New round" footer={!isTournament && <NextStep setup={setup} onChooseCourse={chooseCourse} />}>
      {!isTournament && <CourseAndTee setup={setup} onChangeCourse={chooseCourse} />}
      {isPlanned && <Lineup setup={setup} />}
      <Section title="Game">
        <ModeChoice value={setup.draft.mode} onChange={setup.chooseMode} />
        {isPlanned && <MainGame setup={setup} />}
      </Section>
      {isTournament && <JoinByCode />}
      {isPlanned && <RoundOptions setup={setup} />}
      {isChoosing && <CourseChooser onPick={setup.chooseCourse} onClose={() => setChoosing(false)} />}
    </Page>
  );
}

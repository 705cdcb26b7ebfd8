import { useState } from 'react';
import useRequireSignIn from '../../hooks/Account/useRequireSignIn';
import { useQuizMarking } from '../../hooks/News/useNews';
import { Button, Empty, Panel, Stack, Text } from '../Common';
import Choices from './Choices';

export default function Quiz({ quiz: { id, questions, bestScore } }) {
  const [chosen, setChosen] = useState({});
  const marking = useQuizMarking(id);
  const requireSignIn = useRequireSignIn();
  const answers = questions.map((_, at) => chosen[at]);

  function retake() {
    setChosen({});
    marking.reset();
  }

  if (!questions.length) return <Empty icon="help-circle-outline" title="No questions yet" message="Come back soon." />;
  if (marking.data) {
    return (
      <Panel>
        <Text variant="title" centred>{`You scored ${marking.data.score} of ${marking.data.outOf}`}</Text>
        <Text tone="second" centred>{`Your best is ${marking.data.bestScore}`}</Text>
        <Button label="Try again" kind="secondary" onPress={retake} />
      </Panel>
    );
  }
  return (
    <>
      {bestScore !== null && <Text tone="second">{`Your best is ${bestScore} of ${questions.length}`}</Text>}
      {questions.map(({ prompt, options }, at) => (
        <Stack key={at} gap="sm">
          <Text variant="subheading">{`${at + 1}. ${prompt}`}</Text>
          <Choices options={options} value={chosen[at]} onChange={(choice) => setChosen({ ...chosen, [at]: choice })} />
        </Stack>
      ))}
      <Button
        label="See my score"
        disabled={answers.includes(undefined)}
        busy={marking.isPending}
        onPress={() => requireSignIn(() => marking.mutate(answers))}
      />
    </>
  );
}

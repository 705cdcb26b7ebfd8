import { pastScoreGap } from '@golf-community/rules/handicap/pastScores';
import { newTotalSchema, pastScoreChangeSchema } from '@golf-community/rules/schemas/pastScore';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { Button, Notice, Page, Panel, Row, Section, SwitchRow, Text, WaitingPage } from '../../components/Common';
import { FormField } from '../../components/Common/Form';
import TotalFields from '../../components/Handicap/TotalFields';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useDeletePastScore, usePastScore, useSavePastScore } from '../../hooks/Handicap/usePastScores';
import useTotalForm from '../../hooks/Handicap/useTotalForm';

const GAPS = {
  unrated: 'Save it with its course rating and slope, and it counts for your WHS estimate.',
  no_total: 'Not every hole was holed out. Type its total, or make it a full card, and it can count.',
};

const DELETE_QUESTION = {
  title: 'Delete this score?',
  message: 'It leaves your rounds, your WHS estimate and your progress.',
  confirmLabel: 'Delete',
  destructive: true,
};

function KeptNine({ holeScores, first }) {
  const numbers = Array.from({ length: 9 }, (_, at) => first + at);
  const holes = numbers.map((number) => holeScores.find((hole) => hole.number === number));
  if (!holes.some(Boolean)) return null;
  const strokes = holes.map((hole) => (hole ? (hole.strokes ?? '✕') : '—'));
  const cells = (figures, look) => (
    <Row gap="none">
      {figures.map((figure, at) => (
        <Text key={at} fill centred figures maxFontSizeMultiplier={1.2} {...look}>
          {figure}
        </Text>
      ))}
    </Row>
  );
  return (
    <Panel accessible aria-label={`From hole ${first}: ${strokes.join(', ')}`}>
      {cells(numbers, { variant: 'caption', tone: 'third' })}
      {cells(strokes, { variant: 'strong' })}
    </Panel>
  );
}

function ScoreForm({ score }) {
  const navigation = useNavigation();
  const { id, holeScores, alike } = score;
  const total = useTotalForm(holeScores ? pastScoreChangeSchema : newTotalSchema, score);
  const { form, tee, layout } = total;
  const [saving, deletion] = [useSavePastScore(id), useDeletePastScore(id)];
  const allowLeaving = useDiscardWarning(form.formState.isDirty);
  const offersAlike = Boolean(useWatch({ control: form.control, name: 'courseRating' })) && alike > 0;
  const gap = GAPS[pastScoreGap(score)];

  function leave(card) {
    allowLeaving();
    if (card) navigation.replace(ROUTES.ROUND_SUMMARY, { roundId: id });
    else navigation.goBack();
  }

  const save = (card) =>
    form.handleSubmit((changes) => {
      const alsoAlike = offersAlike && form.getValues('alsoAlike');
      saving.mutate({ ...changes, alsoAlike, card }, { onSuccess: () => leave(card) });
    });
  const remove = async () =>
    (await confirm(DELETE_QUESTION)) && deletion.mutate(undefined, { onSuccess: () => leave() });

  return (
    <Page title="Past score" footer={<Button label="Save" busy={saving.isPending} onPress={save()} />}>
      {gap && <Notice message={gap} />}
      <TotalFields total={total} keptHoles={holeScores && score.holes} />
      {offersAlike && (
        <FormField
          form={form}
          name="alsoAlike"
          as={SwitchRow}
          label={`Rate ${counted(alike, 'more round')} the same`}
          hint={`Those at ${score.courseName} with no rating`}
        />
      )}
      <FormField form={form} name="forHandicap" as={SwitchRow} label="Count it for my handicap" />
      {holeScores && (
        <Section title="Strokes">
          <KeptNine holeScores={holeScores} first={1} />
          <KeptNine holeScores={holeScores} first={10} />
          <Text variant="small" tone="third">
            {tee
              ? 'On a full card they get caps and stats, and 18 holes count for the app’s index.'
              : 'Choose a course that has a scorecard to make these a full card.'}
          </Text>
          {tee && (
            <Button
              kind="secondary"
              label="Make it a full card"
              disabled={saving.isPending}
              onPress={save({ teeSetId: tee.id, layout })}
            />
          )}
        </Section>
      )}
      <Button kind="quietDanger" label="Delete this score" busy={deletion.isPending} onPress={remove} />
    </Page>
  );
}

export default function PastScoreScreen({ route }) {
  const score = usePastScore(route.params.scoreId);
  return score.data ? <ScoreForm score={score.data} /> : <WaitingPage title="Past score" query={score} />;
}

import { useEffect, useRef } from 'react';
import { Button, Notice, Page, Skeleton, Text } from '../../components/Common';
import CourseQuestion from '../../components/Handicap/Import/CourseQuestion';
import FileGuide from '../../components/Handicap/Import/FileGuide';
import ImportPreview, { ChosenPlayer, ImportTotals } from '../../components/Handicap/Import/ImportPreview';
import { DateQuestion, PlayerQuestion } from '../../components/Handicap/Import/ImportQuestions';
import PastImports from '../../components/Handicap/Import/PastImports';
import { ROUTES } from '../../constants/routes.constants';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import useDiscardWarning from '../../hooks/Common/useDiscardWarning';
import { useRoundsImport } from '../../hooks/Handicap/useRoundFiles';

export default function ImportRoundsScreen({ navigation }) {
  const importing = useRoundsImport(leave);
  const allowLeaving = useDiscardWarning(importing.hasAnswers);

  function leave({ added }) {
    allowLeaving();
    navigation.popTo(ROUTES.HANDICAP);
    showToast(`Imported ${counted(added, 'round')}`);
  }

  const { request, report, refusal, courseQuestions, isChanging, isReading, isSaving, isUnread } = importing;
  const [courseQuestion] = courseQuestions;
  const isAsking = Boolean(report?.playerQuestion ?? report?.dateQuestion ?? courseQuestion);
  const adding = isAsking ? 0 : report?.added;
  const scrollRef = useRef();
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [courseQuestion]);

  const footer = courseQuestion ? (
    <Button
      kind="quiet"
      label={isChanging ? 'Leave it as it was' : 'Skip the questions'}
      onPress={importing.skipQuestions}
    />
  ) : (
    <>
      {adding > 0 && <Button label={`Import ${counted(adding, 'round')}`} busy={isSaving} onPress={importing.save} />}
      {isUnread && <Button label="Read it again" onPress={importing.readAgain} />}
      <Button
        kind={adding > 0 || isAsking || isUnread ? 'quiet' : 'primary'}
        label={request ? 'Choose another file' : 'Choose a file'}
        disabled={isReading || isSaving}
        onPress={importing.chooseFile}
      />
    </>
  );

  return (
    <Page title="Import rounds" subtitle={request?.fileName} footer={footer} scrollRef={scrollRef}>
      {refusal && <Notice tint="bad" message={refusal.message} />}
      {isReading && <Skeleton />}
      {!isReading && !report && (
        <>
          <FileGuide />
          <PastImports />
        </>
      )}
      {report && request.player !== undefined && (
        <ChosenPlayer player={request.player} disabled={isSaving} onPress={() => importing.choosePlayer(undefined)} />
      )}
      {report?.rows.length > 0 && <ImportTotals rows={report.rows} />}
      {report?.playerQuestion && <PlayerQuestion question={report.playerQuestion} onAnswer={importing.choosePlayer} />}
      {report?.dateQuestion && <DateQuestion question={report.dateQuestion} onAnswer={importing.chooseDateOrder} />}
      {courseQuestion && (
        <CourseQuestion
          key={courseQuestion.name}
          question={courseQuestion}
          isChanging={isChanging}
          onAnswer={importing.answerCourse}
        />
      )}
      {courseQuestions.length > 1 && (
        <Text variant="small" tone="third" centred>
          {counted(courseQuestions.length - 1, 'more course')} to go
        </Text>
      )}
      {report && !isAsking && <ImportPreview importing={importing} />}
    </Page>
  );
}

import { useEffect, useRef } from 'react';
import { Button, Notice, Page, Panel, Skeleton, Text } from '../../components/Common';
import FileGuide from '../../components/Handicap/Import/FileGuide';
import ImportPreview from '../../components/Handicap/Import/ImportPreview';
import { Answers, CourseQuestion, PlayerQuestion } from '../../components/Handicap/Import/ImportQuestions';
import { ROUTES } from '../../constants/routes.constants';
import { formatDate } from '../../helpers/Common/calendar.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import { counted } from '../../helpers/Common/wording.helper';
import { useRoundsImport } from '../../hooks/Handicap/useRoundFiles';

function DateQuestion({ question, onAnswer }) {
  return (
    <Panel>
      <Text variant="subheading">Which day is {question.example}?</Text>
      <Text tone="second">The dates in this file read either way. Your answer goes for them all.</Text>
      {['dayFirst', 'monthFirst'].map((order) => (
        <Button key={order} kind="secondary" label={formatDate(question[order])} onPress={() => onAnswer(order)} />
      ))}
    </Panel>
  );
}

const countAdded = (report) =>
  report?.rows.filter(({ outcome }) => outcome === 'submitted' || outcome === 'kept').length;

export default function ImportRoundsScreen({ navigation }) {
  const { report, refusal, ...file } = useRoundsImport((saved) => {
    navigation.popTo(ROUTES.HANDICAP);
    showToast(`Imported ${counted(countAdded(saved), 'round')}`);
  });
  const [courseQuestion, ...toFollow] = file.courseQuestions;
  const adding = courseQuestion ? 0 : countAdded(report);
  const isAsking = Boolean(report?.playerQuestion ?? report?.dateQuestion ?? courseQuestion);
  const scrollRef = useRef();
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [courseQuestion]);

  const footer = (
    <>
      {adding > 0 && <Button label={`Import ${counted(adding, 'round')}`} busy={file.isSaving} onPress={file.save} />}
      {file.isUnread && <Button label="Read it again" onPress={file.readAgain} />}
      <Button
        kind={adding > 0 || isAsking || file.isUnread ? 'quiet' : 'primary'}
        label={file.fileName ? 'Choose another file' : 'Choose a file'}
        disabled={file.isReading || file.isSaving}
        onPress={file.chooseFile}
      />
    </>
  );

  return (
    <Page title="Import rounds" subtitle={file.fileName} footer={footer} scrollRef={scrollRef}>
      {refusal && <Notice tint="bad" message={refusal.message} />}
      {file.isReading && <Skeleton />}
      {!file.isReading && !report && <FileGuide />}
      {report?.playerQuestion && <PlayerQuestion question={report.playerQuestion} onAnswer={file.choosePlayer} />}
      {report?.dateQuestion && <DateQuestion question={report.dateQuestion} onAnswer={file.chooseDateOrder} />}
      {courseQuestion && (
        <CourseQuestion
          key={courseQuestion.name}
          question={courseQuestion}
          toFollow={toFollow.length}
          onAnswer={file.chooseCourse}
        />
      )}
      {report && <Answers {...file.answers} disabled={file.isSaving} />}
      {report && !isAsking && <ImportPreview report={report} />}
    </Page>
  );
}

import { Button, Notice, Page, Skeleton } from '../../components/Common';
import DateQuestion from '../../components/RoundFiles/DateQuestion';
import FileGuide from '../../components/RoundFiles/FileGuide';
import ImportPreview from '../../components/RoundFiles/ImportPreview';
import { counted } from '../../helpers/cardText.helper';
import { showToast } from '../../helpers/toast.helper';
import useRoundsImport from '../../hooks/useRoundsImport';

const countAdded = (report) =>
  report?.rows.filter(({ outcome }) => outcome === 'submitted' || outcome === 'kept').length;

export default function ImportRoundsScreen({ navigation }) {
  const { report, refusal, ...file } = useRoundsImport((saved) => {
    navigation.popTo('Handicap');
    showToast(`Imported ${counted(countAdded(saved), 'round')}`);
  });
  const adding = countAdded(report);

  const footer = (
    <>
      {adding > 0 && <Button label={`Import ${counted(adding, 'round')}`} busy={file.isSaving} onPress={file.save} />}
      <Button
        kind={adding > 0 ? 'quiet' : 'primary'}
        label={file.fileName ? 'Choose another file' : 'Choose a file'}
        disabled={file.isReading || file.isSaving}
        onPress={file.chooseFile}
      />
    </>
  );

  return (
    <Page title="Import rounds" subtitle={file.fileName} footer={footer}>
      {refusal && <Notice tint="bad" message={refusal.message} />}
      {file.isReading && <Skeleton />}
      {!file.isReading && !report && <FileGuide />}
      {report?.dateQuestion && <DateQuestion question={report.dateQuestion} onAnswer={file.chooseDateOrder} />}
      {report && <ImportPreview report={report} />}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { useRoundsExport } from '../../hooks/Handicap/useRoundFiles';
import { ListRow, RowGroup, Section } from '../Common';

export default function OldCards() {
  const navigation = useNavigation();
  const exporting = useRoundsExport();
  return (
    <Section title="Your cards">
      <RowGroup>
        <ListRow
          icon="tray-arrow-down"
          title="Import rounds"
          subtitle="From a spreadsheet or another golf app"
          onPress={() => navigation.navigate(ROUTES.IMPORT_ROUNDS)}
        />
        <ListRow
          icon="tray-arrow-up"
          title="Export my rounds"
          subtitle={exporting.isPending ? 'Making the file…' : 'Every hole, as a CSV file'}
          trailing={null}
          disabled={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </RowGroup>
    </Section>
  );
}

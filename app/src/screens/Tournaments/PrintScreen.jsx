import { ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { PAPER_SIZES, paperProblem, PAPERS } from '@golf-community/rules/tournaments/papers';
import { ActivityIndicator } from 'react-native';
import { Empty, Icon, ListRow, Notice, Page, Panel, RowGroup, Segments, SwitchRow } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import { API_URL } from '../../config';
import { LENGTH_UNITS } from '../../constants/courses.constants';
import usePrinting from '../../hooks/Tournaments/usePrinting';
import { useTournament } from '../../hooks/Tournaments/useTournaments';
import { colors } from '../../theme';

const SIZES = PAPER_SIZES.map((size) => ({ value: size, label: size }));
const ONLY_THIS_COMPUTER = /\/\/(localhost|127\.|\[::1\])/;

const rowsFor = (event) => ({
  scorecards: {
    icon: 'table-edit',
    subtitle: `One for each ${ranksTeams(event) ? 'team' : 'flight'}, with stroke dots`,
  },
  teeSheetByTime: { icon: 'clock-outline', subtitle: 'For the starter' },
  teeSheetByName: { icon: 'sort-alphabetical-ascending', subtitle: 'For the check-in desk' },
  cartSigns: { icon: 'golf-cart', subtitle: 'Two players a cart' },
  results: { icon: 'trophy-outline', subtitle: event.status === 'finished' ? 'For the notice board' : 'As they stand' },
});

function PrintPage({ event }) {
  const { size, setSize, codes, setCodes, unit, setUnit, print, busyKind } = usePrinting(event);
  const offersCodes = event.status !== 'finished';

  function paperRow([kind, row]) {
    const { name } = PAPERS[kind];
    const problem = paperProblem(kind, event);
    if (problem) return <ListRow key={kind} icon={row.icon} title={name} tone="third" subtitle={problem} />;
    const trailing =
      busyKind === kind ? (
        <ActivityIndicator aria-label="Making the PDF" color={colors.accent} />
      ) : (
        <Icon name="file-pdf-box" tone="accent" />
      );
    return (
      <ListRow
        key={kind}
        {...row}
        tint="accent"
        title={name}
        trailing={trailing}
        onPress={() => busyKind || print(kind)}
      />
    );
  }

  return (
    <Page title="Print" subtitle={event.name}>
      <Panel>
        <Segments label="Paper size" options={SIZES} value={size} onChange={setSize} />
        <Segments label="Lengths" options={LENGTH_UNITS} value={unit} onChange={setUnit} />
        {offersCodes && (
          <SwitchRow
            label="QR codes on the cards"
            hint="Whoever scans one can score that flight"
            value={codes}
            onChange={setCodes}
          />
        )}
      </Panel>
      {offersCodes && codes && ONLY_THIS_COMPUTER.test(API_URL) && (
        <Notice
          tint="warning"
          message="The codes would work only on this computer. Print from an address that phones can reach."
        />
      )}
      <RowGroup>{Object.entries(rowsFor(event)).map(paperRow)}</RowGroup>
    </Page>
  );
}

export default function PrintScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  const notOrganiser = (
    <Page title="Print">
      <Empty icon="printer-outline" title="Only the organiser can print" message="Ask them for a copy." />
    </Page>
  );
  return (
    <Awaiting title="Print" query={tournament}>
      {(event) => (tournament.isOrganiser ? <PrintPage event={event} /> : notOrganiser)}
    </Awaiting>
  );
}

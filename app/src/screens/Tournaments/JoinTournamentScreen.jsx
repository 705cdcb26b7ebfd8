import { Page } from '../../components/Common';
import JoinByCode from '../../components/Tournaments/Entries/JoinByCode';

export default function JoinTournamentScreen({ route }) {
  const code = route.params?.code;
  return (
    <Page title="Join a tournament">
      <JoinByCode key={code} code={code} />
    </Page>
  );
}

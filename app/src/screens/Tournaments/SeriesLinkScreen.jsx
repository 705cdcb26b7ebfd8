import LinkPage from '../../components/Account/Passes/LinkPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import { televisionLink } from '../../helpers/Account/pass.helper';
import { useSeries } from '../../hooks/Tournaments/useSeries';

const chatLink = ({ name }) => ({
  label: 'Group chat',
  job: { role: 'watch' },
  heading: 'Scan to follow the series',
  about: 'It shows the standings and every round. Anyone who has it sees names, handicaps and cards, with no account.',
  invitation: `${name}: live standings and every round.`,
});

export default function SeriesLinkScreen({ route }) {
  const { seriesId } = route.params;
  const shared = { subject: 'series', subjectId: seriesId };
  return (
    <Awaiting title="Share by link" query={useSeries(seriesId)}>
      {(series) => (
        <LinkPage
          title="Share by link"
          subtitle={series.name}
          shared={shared}
          links={[chatLink(series), televisionLink(series)]}
        />
      )}
    </Awaiting>
  );
}

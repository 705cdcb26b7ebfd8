import { formatHandicap } from '@golf-community/rules/common/format';
import { Button, ListRow, Notice, Page, QueryState, RowGroup, Text } from '../../components/Common';
import IndexHero from '../../components/Handicap/IndexHero';
import IndexTrend from '../../components/Handicap/IndexTrend';
import OldCards from '../../components/Handicap/OldCards';
import RecordRounds from '../../components/Handicap/RecordRounds';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { useHandicap } from '../../hooks/Handicap/useHandicap';
import { useOutbox } from '../../hooks/Scoring/useOutbox';

const WHS_REASONS = {
  short_record: 'takes a stroke or two off a short record',
  exceptional_score: 'cuts further after an exceptional score',
  limited_rise: 'slows a rise above the year’s low',
};

function QueuedSubmits() {
  const queued = useOutbox().waiting.filter((entry) => entry.type === 'submit').length;
  if (queued === 0) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      message={`${counted(queued, 'round')} queued on this phone. Your index updates once sent.`}
    />
  );
}

function UnofficialNote({ record: { index, whsEstimate } }) {
  const differs = whsEstimate && whsEstimate.index !== index;
  return (
    <Notice tint="neutral" message="This is not an official Handicap Index. A club or golf association issues those.">
      {differs ? (
        <Text variant="small" tone="second">
          <Text variant="label">WHS estimate: {formatHandicap(whsEstimate.index)}.</Text> The World Handicap System{' '}
          {whsEstimate.reasons.map((reason) => WHS_REASONS[reason]).join(', and ')}.
        </Text>
      ) : null}
    </Notice>
  );
}

export default function HandicapScreen({ navigation }) {
  const handicap = useHandicap();
  const open = (route) => () => navigation.navigate(route);

  return (
    <Page
      title="Handicap"
      refresh={handicap}
      footer={<Button icon="plus" label="Add a past round" onPress={open(ROUTES.PAST_ROUND)} />}
    >
      <UnsentNotice />
      <QueuedSubmits />
      <QueryState query={handicap}>
        {(record) => (
          <>
            <IndexHero record={record} />
            {record.index !== null && <IndexTrend trend={record.trend} />}
            <RowGroup>
              {record.index !== null && (
                <ListRow
                  icon="target"
                  title="What do I need today?"
                  subtitle="The score that lowers your index"
                  onPress={open(ROUTES.TARGET_SCORE)}
                />
              )}
              <ListRow
                icon="chart-line"
                title="Progress"
                subtitle="Stats, bests and achievements"
                onPress={open(ROUTES.PROGRESS)}
              />
            </RowGroup>
            <UnofficialNote record={record} />
            {record.rounds.length > 0 && <RecordRounds rounds={record.rounds} />}
            <OldCards />
          </>
        )}
      </QueryState>
    </Page>
  );
}

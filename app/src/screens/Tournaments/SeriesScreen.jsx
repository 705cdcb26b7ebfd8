import { SCORINGS } from '@golf-community/rules/series/series';
import { CUT } from '@golf-community/rules/series/total';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  IconButton,
  ListRow,
  Notice,
  Page,
  Panel,
  QueryState,
  Row,
  RowGroup,
  Section,
} from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import CupMatches from '../../components/Tournaments/Series/CupMatches';
import MemberResultsSheet from '../../components/Tournaments/Series/MemberResultsSheet';
import SeriesHeading from '../../components/Tournaments/Series/SeriesHeading';
import SeriesRounds from '../../components/Tournaments/Series/SeriesRounds';
import StandingRow, { StandingHeadings, useStandingColumns } from '../../components/Tournaments/Series/StandingRow';
import { ROUTES } from '../../constants/routes.constants';
import { confirm } from '../../helpers/Device/confirm.helper';
import { currentSessions, roundWord } from '../../helpers/Tournaments/series.helper';
import useSession from '../../hooks/Account/useSession';
import { useSeries, useSeriesWrite, useStandings } from '../../hooks/Tournaments/useSeries';

const LEADERS_SHOWN = 5;

function Leaders({ board, ownId }) {
  const columns = useStandingColumns(board).slice(-1);
  const [openId, setOpenId] = useState(null);
  const rows = board.rows.filter(
    (row, at) => row.position && ((at < LEADERS_SHOWN && row.position !== CUT) || row.memberId === ownId),
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Leaders">
      <Panel flush>
        <StandingHeadings columns={columns} />
        {rows.map((row) => (
          <StandingRow
            key={row.memberId}
            {...{ board, row, columns }}
            isOwn={row.memberId === ownId}
            onPress={setOpenId}
          />
        ))}
      </Panel>
      <MemberResultsSheet board={board} memberId={openId} onClose={() => setOpenId(null)} />
    </Section>
  );
}

function FinishRow({ series: { id, name, finished } }) {
  const change = useSeriesWrite('change', id);
  const question = {
    title: `Finish ${name}?`,
    message: 'Ties are settled and the winner is named. You can reopen it.',
    confirmLabel: 'Finish',
  };
  return (
    <ListRow
      icon="flag-checkered"
      title={finished ? 'Reopen the series' : 'Finish the series'}
      disabled={change.isPending}
      onPress={async () => (finished || (await confirm(question))) && change.mutate({ finished: !finished })}
    />
  );
}

function NoOrganiserNotice({ seriesId }) {
  const takeOver = useSeriesWrite('takeOver', seriesId);
  return (
    <Notice message="The organiser has left. One of the players can take over the series and its rounds.">
      <Button
        compact
        kind="secondary"
        label="Become the organiser"
        busy={takeOver.isPending}
        onPress={() => takeOver.mutate()}
      />
    </Notice>
  );
}

/** The label and screen of what an organiser has to do next. */
function nextStep(series) {
  if (series.members.length < 2) return ['Add players', ROUTES.ROSTER];
  const lacksTeams = series.scoring === 'cup' && series.rounds.length === 0 && series.members.some(({ team }) => !team);
  return lacksTeams ? ['Pick the teams', ROUTES.ROSTER] : [`Add ${roundWord(series)}`, ROUTES.NEW_SERIES_ROUND];
}

function SeriesPage({ series, query }) {
  const navigation = useNavigation();
  const { isVisitor } = useSession().user;
  const standings = useStandings(series.id);
  const { isOrganiser, ownMember } = query;
  const open = (screen) => () => navigation.navigate(screen, { seriesId: series.id });
  const hasRounds = series.rounds.length > 0;
  const [step, stepScreen] = isOrganiser && !series.finished ? nextStep(series) : [];
  const footer = (
    <Row>
      {(hasRounds || !step) && (
        <Button fill kind={step ? 'secondary' : 'primary'} label="Standings" onPress={open(ROUTES.STANDINGS)} />
      )}
      {step ? <Button fill label={step} onPress={open(stepScreen)} /> : null}
    </Row>
  );

  return (
    <Page
      title={SCORINGS[series.scoring].name}
      refresh={query}
      action={isOrganiser && <IconButton icon="cog-outline" label="Edit series" onPress={open(ROUTES.EDIT_SERIES)} />}
      footer={footer}
    >
      <QueryState query={standings}>
        {(board) => (
          <>
            <Panel dark>
              <SeriesHeading board={board} />
            </Panel>
            {board.teams ? (
              <CupMatches board={board} sessions={currentSessions(board)} />
            ) : (
              <Leaders board={board} ownId={ownMember?.id} />
            )}
          </>
        )}
      </QueryState>
      {ownMember && !series.organiserId && !series.secondOrganiserId ? (
        <NoOrganiserNotice seriesId={series.id} />
      ) : null}
      {hasRounds && <SeriesRounds series={series} isOrganiser={isOrganiser} />}
      <RowGroup>
        <ListRow
          icon="account-multiple-outline"
          title="Players"
          value={series.members.length}
          onPress={open(ROUTES.ROSTER)}
        />
        {isOrganiser && (
          <ListRow
            icon="qrcode"
            title="Share by link"
            subtitle="For the group chat or a TV, with no account"
            onPress={open(ROUTES.SERIES_LINK)}
          />
        )}
        {!isVisitor && (
          <ListRow icon="share-variant-outline" title="Image and CSV" onPress={open(ROUTES.SHARE_SERIES)} />
        )}
        <ListRow
          icon="television"
          title="Clubhouse screen"
          subtitle="For a laptop on the TV"
          onPress={open(ROUTES.SERIES_BIG_SCREEN)}
        />
        {isOrganiser && hasRounds && <FinishRow series={series} />}
      </RowGroup>
    </Page>
  );
}

export default function SeriesScreen({ route }) {
  const query = useSeries(route.params.seriesId);
  return (
    <Awaiting title="Series" query={query}>
      {(series) => <SeriesPage series={series} query={query} />}
    </Awaiting>
  );
}

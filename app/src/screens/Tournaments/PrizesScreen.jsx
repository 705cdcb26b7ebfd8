import { useRef } from 'react';
import { Button, Page, Row } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import PrizeList from '../../components/Tournaments/Board/PrizeList';
import LateScoresNotice from '../../components/Tournaments/LateScoresNotice';
import { shareViewAsImage } from '../../helpers/Device/snapshot.helper';
import useAction from '../../hooks/Common/useAction';
import { usePrizeList, useResultsExport, useTournament } from '../../hooks/Tournaments/useTournaments';

function PrizesPage({ event, isOrganiser }) {
  const list = usePrizeList(event.id);
  const poster = useRef(null);
  const exportCsv = useResultsExport(event);
  const share = useAction({ mutationFn: () => shareViewAsImage(poster, event.name) });

  const footer = (
    <Row>
      <Button fill kind="secondary" label="Export CSV" busy={exportCsv.isPending} onPress={exportCsv.mutate} />
      <Button
        fill
        label="Share image"
        busy={share.isPending}
        disabled={list.prizes.length === 0}
        onPress={share.mutate}
      />
    </Row>
  );

  return (
    <Page title="Prizes" refresh={list.query} footer={footer}>
      {isOrganiser && <LateScoresNotice tournamentId={event.id} />}
      <PrizeList event={event} list={list} poster={poster} />
    </Page>
  );
}

export default function PrizesScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Prizes" query={tournament}>
      {(event) => <PrizesPage event={event} isOrganiser={tournament.isOrganiser} />}
    </Awaiting>
  );
}

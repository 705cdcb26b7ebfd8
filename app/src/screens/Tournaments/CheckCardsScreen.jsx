import { Button, Page, QueryState } from '../../components/Common';
import OpenPoints from '../../components/Tournaments/OpenPoints';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import useCardsToEnter from '../../hooks/Tournaments/useCardsToEnter';
import { useTournament, useTournamentView, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

const finishWarning = ({ unfinished, disputes }) =>
  [
    unfinished.length > 0 && `${counted(unfinished.length, 'unfinished card')} will take no prize.`,
    disputes.length > 0 && `${counted(disputes.length, 'hole')} in dispute will count as the card now shows.`,
    'The cards lock for everyone but you. You can reopen it later.',
  ]
    .filter(Boolean)
    .join(' ');

export default function CheckCardsScreen({ route, navigation }) {
  const { tournamentId } = route.params;
  const tournament = useTournament(tournamentId);
  const review = useTournamentView('review', tournamentId);
  const finish = useTournamentWrite('finish', tournamentId, {
    onSuccess: () => navigation.replace(ROUTES.PRIZES, { tournamentId }),
  });
  const reopen = useTournamentWrite('reopen', tournamentId, {
    onSuccess: () => navigation.popTo(ROUTES.TOURNAMENT, { tournamentId }),
  });

  const missing = useCardsToEnter(tournamentId).find(({ isIn }) => !isIn);
  const enterCards = () =>
    navigation.navigate(ROUTES.ENTRANT_PAPER_CARD, { roundId: missing.roundId, playerId: missing.playerId });

  async function askToFinish() {
    if (await confirm({ title: 'Finish the tournament?', message: finishWarning(review.data), confirmLabel: 'Finish' }))
      finish.mutate();
  }

  const footer =
    tournament.data?.status === 'finished' ? (
      <Button kind="secondary" label="Reopen the tournament" busy={reopen.isPending} onPress={reopen.mutate} />
    ) : (
      <Button label="Finish the tournament" busy={finish.isPending} disabled={!review.data} onPress={askToFinish} />
    );

  return (
    <Page title="Check the cards" refresh={review} footer={tournament.isOrganiser && footer}>
      {tournament.isOrganiser && missing ? (
        <Button kind="secondary" icon="table-edit" label="Enter paper cards" onPress={enterCards} />
      ) : null}
      <QueryState query={review}>{(points) => <OpenPoints tournamentId={tournamentId} review={points} />}</QueryState>
    </Page>
  );
}

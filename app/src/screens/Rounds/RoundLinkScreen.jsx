import { cardNumbersOf } from '@golf-community/rules/round/cardProgress';
import LinkPage from '../../components/Account/Passes/LinkPage';
import { Empty, Page, WaitingPage } from '../../components/Common';
import { sharedRound } from '../../helpers/Account/pass.helper';
import { namesText } from '../../helpers/Common/wording.helper';
import { shortName } from '../../helpers/Scoring/cardText.helper';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useOutbox } from '../../hooks/Scoring/useOutbox';

const TITLE = 'Share by link';

const watchingLink = ({ courseName }) => ({
  label: 'Watch',
  job: { role: 'watch' },
  heading: 'Scan to follow this round',
  about:
    'Anyone with this link can watch, with no account. They see no stakes, and only the strokes of a player who hides their scores.',
  invitation: `Follow our round at ${courseName}:`,
});

function scoringLink(card, number) {
  const names = card.players.filter((player) => player.card === number).map((player) => shortName(player, card));
  return {
    label: card.mode === 'group' ? `Score card ${number}` : 'Keep score',
    job: { role: 'score', card: number },
    heading: `Scan to score for ${namesText(names)}`,
    about:
      'Anyone with this link can score this card until the round is finished, with no account. They see the whole round, and its stakes.',
    invitation: `Keep score at ${card.courseName}:`,
  };
}

export default function RoundLinkScreen({ route }) {
  const { roundId } = route.params;
  const round = useRound(roundId);
  const isOnlyOnPhone = useOutbox().entries.some((entry) => entry.roundId === roundId && entry.type === 'start');
  const card = round.data;
  if (!card) return <WaitingPage title={TITLE} query={round} />;
  if (isOnlyOnPhone) {
    return (
      <Page title={TITLE}>
        <Empty
          icon="cloud-upload-outline"
          tint="neutral"
          title="Not sent yet"
          message="The link appears once this round has reached the server."
        />
      </Page>
    );
  }
  const cardNumbers = card.status === 'in_progress' ? cardNumbersOf(card.players) : [];
  const links = [watchingLink(card), ...cardNumbers.map((number) => scoringLink(card, number))];
  return <LinkPage title={TITLE} subtitle={card.courseName} shared={sharedRound(card)} links={links} />;
}

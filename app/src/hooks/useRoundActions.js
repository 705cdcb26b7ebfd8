import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ROUND_KEYS } from '../constants/rounds.constants';
import { confirm } from '../helpers/confirm.helper';
import { leavingQuestion } from '../helpers/roundText.helper';
import { showToast } from '../helpers/toast.helper';
import { haptics } from '../helpers/touch.helper';
import useScorekeeper from './useScorekeeper';
import useSession from './useSession';

const withoutRound = (roundId) => (history) =>
  history && {
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== roundId) })),
  };

/** What a golfer can do to a round from its summary. Each goes through the outbox, so needs no signal. */
export default function useRoundActions(card) {
  const keeper = useScorekeeper();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { user } = useSession();
  const act = (action, then) => keeper.act(card.id, action).then(then, (error) => showToast(error.message));

  async function withdraw() {
    const sure = await confirm({
      title: 'Withdraw this round?',
      message: 'It stops counting for your handicap, and your scores unlock. You can submit it again.',
      confirmLabel: 'Withdraw',
    });
    if (sure) await act({ type: 'withdraw' });
  }

  async function leave() {
    if (!(await confirm({ ...leavingQuestion(card, user.id), destructive: true }))) return;
    await act({ type: 'leave' }, () => {
      queryClient.setQueryData(ROUND_KEYS.history, withoutRound(card.id));
      navigation.popTo('Tabs', { screen: 'Score' });
    });
  }

  return {
    submit: () => act({ type: 'submit' }, haptics.succeed),
    showTo: (visibility) => act({ type: 'changeVisibility', visibility }),
    withdraw,
    leave,
  };
}

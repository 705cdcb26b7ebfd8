import { useQuery, useQueryClient } from '@tanstack/react-query';
import { showToast } from '../../helpers/Common/toast.helper';
import { fetchNews, fetchNewsItem, sendQuizAnswers, sendVote } from '../../services/News/news.api';
import useAction from '../Common/useAction';
import { listedCopy, usePagedQuery } from '../Common/usePagedQuery';

const NEWS_KEYS = {
  lists: ['news', 'list'],
  list: (category) => ['news', 'list', category],
  item: (itemId) => ['news', 'item', itemId],
};

export const useNews = (category) =>
  usePagedQuery({
    queryKey: NEWS_KEYS.list(category),
    fetchPage: (cursor) => fetchNews(category ?? undefined, cursor),
  });

export function useNewsItem(itemId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: NEWS_KEYS.item(itemId),
    queryFn: () => fetchNewsItem(itemId),
    initialData() {
      const item = listedCopy(queryClient, NEWS_KEYS.lists, itemId);
      // A list holds neither the golfer's vote nor a quiz's questions.
      return ['poll', 'quiz'].includes(item?.type) ? undefined : item;
    },
    staleTime: 0,
    meta: { outlastsSignIn: true },
  });
}

/** A vote refused as the golfer's second still ends with the results. */
export function useVote(pollId) {
  const queryClient = useQueryClient();
  const queryKey = NEWS_KEYS.item(pollId);
  return useAction({
    mutationFn: (choice) =>
      sendVote(pollId, choice).catch((error) => {
        if (error.code !== 'already_voted') throw error;
        showToast(error.message);
        return error.body;
      }),
    invalidates: [queryKey],
    onSuccess: ({ counts }) => queryClient.setQueryData(queryKey, (poll) => poll && { ...poll, counts }),
  });
}

export const useQuizMarking = (quizId) =>
  useAction({ mutationFn: (answers) => sendQuizAnswers(quizId, answers), invalidates: [NEWS_KEYS.item(quizId)] });

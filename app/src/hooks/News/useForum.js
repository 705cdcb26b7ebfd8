import { replySchema, threadSchema } from '@golf-community/rules/schemas/forum';
import { useQuery } from '@tanstack/react-query';
import { fetchReplies, fetchThread, fetchThreads, sendReply, sendThread } from '../../services/News/forum.api';
import { usePagedQuery } from '../Common/usePagedQuery';
import useWriting from '../Common/useWriting';

export const FORUM_KEYS = {
  all: ['forum'],
  threads: ['forum', 'threads'],
  thread: (threadId) => ['forum', 'thread', threadId],
  replies: (threadId) => ['forum', 'replies', threadId],
};

export const useThreads = () => usePagedQuery({ queryKey: FORUM_KEYS.threads, fetchPage: fetchThreads, staleTime: 0 });

export const useThread = (threadId) =>
  useQuery({ queryKey: FORUM_KEYS.thread(threadId), queryFn: () => fetchThread(threadId) });

export const useReplies = (threadId) =>
  usePagedQuery({
    queryKey: FORUM_KEYS.replies(threadId),
    fetchPage: (cursor) => fetchReplies(threadId, cursor),
    staleTime: 0,
  });

export const useThreadForm = () =>
  useWriting({ schema: threadSchema, name: 'title', request: sendThread, invalidates: [FORUM_KEYS.all] });

export const useReplyForm = (threadId) =>
  useWriting({ schema: replySchema, request: (reply) => sendReply(threadId, reply), invalidates: [FORUM_KEYS.all] });

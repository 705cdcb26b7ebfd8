import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '../../helpers/Device/id.helper';
import { ACTIVITY_KEYS, fetchActivity, fetchTips, sendTip, voteOnTip } from '../../services/Courses/courseLife.api';
import useAction from '../Common/useAction';
import { usePagedQuery } from '../Common/usePagedQuery';
import { useFormPhotos } from '../Common/useUpload';

const invalidates = [ACTIVITY_KEYS.all];

/** One answer serves the course's page and every hole of its guide, so turning a page asks for nothing. */
export const useActivity = (courseId) =>
  useQuery({ queryKey: ACTIVITY_KEYS.course(courseId), queryFn: () => fetchActivity(courseId) });

export const useAllTips = (courseId, number, enabled) =>
  usePagedQuery({
    queryKey: ACTIVITY_KEYS.tips(courseId, number),
    fetchPage: (cursor) => fetchTips(courseId, number, cursor),
    enabled,
  });

export function useShareTip(courseId, number, form) {
  const [id] = useState(newId);
  const { sendWithPhotos, progress } = useFormPhotos(form);
  const { mutateAsync } = useAction({
    mutationFn: ({ text }) => sendWithPhotos((mediaUrls) => sendTip(courseId, number, { id, text, mediaUrls })),
    invalidates,
  });
  return { share: mutateAsync, progress };
}

/** A vote shows at once, and goes back if it fails. */
export function useTipVote({ id, foundHelpful, helpfulCount }) {
  const vote = useAction({ mutationFn: (isHelpful) => voteOnTip(id, isHelpful), scope: { id }, invalidates });
  const isHelpful = vote.isPending || vote.isSuccess ? vote.variables : foundHelpful;
  return {
    isHelpful,
    count: helpfulCount - Number(foundHelpful) + Number(isHelpful),
    toggle: () => vote.mutate(!isHelpful),
  };
}

import { tipDraftSchema } from '@golf-community/rules/schemas/course';
import { useState } from 'react';
import { dotted } from '../../../helpers/Common/wording.helper';
import useRequireSignIn from '../../../hooks/Account/useRequireSignIn';
import useSession from '../../../hooks/Account/useSession';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useAllTips, useShareTip, useTipVote } from '../../../hooks/Courses/useActivity';
import MediaField from '../../Circle/Posts/MediaField';
import WritingPanel from '../../Circle/Posts/WritingPanel';
import { Button, Chip, ListRow, Row, RowGroup, Section, Text } from '../../Common';
import { FormField, FormSheet } from '../../Common/Form';
import PhotoGrid from '../../Common/Media/PhotoGrid';
import UploadProgress from '../../Common/Media/UploadProgress';

function TipSheet({ courseId, number, onClose }) {
  const form = useSchemaForm(tipDraftSchema, { text: '', photos: [] });
  const { share, progress } = useShareTip(courseId, number, form);
  return (
    <FormSheet form={form} title={`A tip for hole ${number}`} saveLabel="Share tip" onSave={share} onClose={onClose}>
      <FormField
        form={form}
        name="text"
        label="Your tip"
        hint="Everyone sees it, with your name."
        placeholder="What would you tell someone playing it for the first time?"
        multiline
      />
      <FormField form={form} name="photos" as={MediaField} photosOnly />
      <UploadProgress progress={progress} />
    </FormSheet>
  );
}

function Votes({ tip }) {
  const requireSignIn = useRequireSignIn();
  const { isHelpful, count, toggle } = useTipVote(tip);
  if (useSession().user?.id === tip.authorId) {
    return (
      count > 0 && (
        <Text variant="small" tone="third">
          {count} found this helpful
        </Text>
      )
    );
  }
  return (
    <Row>
      <Chip
        icon="thumb-up-outline"
        label={dotted(['Helpful', count])}
        selected={isHelpful}
        onPress={() => requireSignIn(toggle)}
      />
    </Row>
  );
}

function TipList({ courseId, number, topTips }) {
  const [wantsAll, setWantsAll] = useState(false);
  const all = useAllTips(courseId, number, wantsAll);
  const isOpen = wantsAll && Boolean(all.data);
  const tips = isOpen ? all.items : topTips;
  const hasMore = isOpen ? all.hasNextPage : topTips[0].tipsOnHole > topTips.length;

  function showMore() {
    if (!wantsAll) setWantsAll(true);
    else if (isOpen) all.fetchNextPage();
    else all.refetch();
  }

  return (
    <>
      {tips.map((tip) => (
        <WritingPanel key={tip.id} kind="tip" entry={tip}>
          {tip.text ? <Text tone="second">{tip.text}</Text> : null}
          {tip.mediaUrls.length > 0 && <PhotoGrid urls={tip.mediaUrls} />}
          <Votes tip={tip} />
        </WritingPanel>
      ))}
      {hasMore && <Button kind="quiet" label="More tips" busy={all.isFetching} onPress={showMore} />}
      {hasMore && (all.isPaused || all.isError) && (
        <Text variant="small" tone="third" centred>
          {all.error?.message ?? 'The rest will load when you have signal.'}
        </Text>
      )}
    </>
  );
}

function invitation({ data, isFetching }) {
  if (data) return 'Be the first on this hole';
  return isFetching ? 'Looking for golfers’ tips…' : 'Golfers’ tips could not be loaded';
}

export default function HoleTips({ courseId, number, activity }) {
  const requireSignIn = useRequireSignIn();
  const [isWriting, setWriting] = useState(false);
  const write = () => requireSignIn(() => setWriting(true));
  const topTips = activity.data?.tips.filter((tip) => tip.number === number) ?? [];
  return (
    <>
      {topTips.length > 0 ? (
        <Section title="Golfers’ tips" action={{ label: 'Add a tip', onPress: write }}>
          <TipList courseId={courseId} number={number} topTips={topTips} />
        </Section>
      ) : (
        <RowGroup>
          <ListRow
            icon="lightbulb-outline"
            title="Share a tip or photo"
            subtitle={invitation(activity)}
            onPress={write}
          />
        </RowGroup>
      )}
      {isWriting && <TipSheet courseId={courseId} number={number} onClose={() => setWriting(false)} />}
    </>
  );
}

import { useRef } from 'react';
import { View } from 'react-native';
import { Button, Page, PagedList, Skeleton, Stack } from '../../Common';
import WritingBar from './WritingBar';
import WritingPanel from './WritingPanel';

const EARLIER = { comment: 'Show earlier comments', reply: 'Show earlier replies' };

/** A post or thread, as `children`, above its latest comments or replies in the order that they were written. */
export default function ConversationPage({ title, kind, query, writing, whenEmpty, children }) {
  const list = useRef(null);
  const shownId = useRef(null);

  function showWhatWasSent() {
    if (shownId.current !== writing.sentId) list.current.getNativeScrollRef().scrollToEnd();
    shownId.current = writing.sentId;
  }

  function panel(entry) {
    const written = <WritingPanel kind={kind} entry={entry} />;
    return entry.id === writing.sentId ? <View onLayout={showWhatWasSent}>{written}</View> : written;
  }

  const header = (
    <Stack>
      {children}
      {query.hasNextPage && (
        <Button kind="quiet" label={EARLIER[kind]} busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      )}
    </Stack>
  );

  return (
    <Page title={title} scroll={false} footer={<WritingBar multiline label={`Add a ${kind}`} writing={writing} />}>
      <PagedList
        ref={list}
        query={query}
        items={[...query.items].reverse()}
        header={header}
        renderItem={panel}
        skeleton={<Skeleton count={1} />}
        whenEmpty={whenEmpty}
        // Further pages go at the top, and the end has to be drawn before it can be scrolled to.
        onEndReached={null}
        ListFooterComponent={null}
        initialNumToRender={query.items.length + 1}
      />
    </Page>
  );
}

import { Page, QueryState, Text } from '../../components/Common';
import Clip from '../../components/Common/Media/Clip';
import PhotoGrid from '../../components/Common/Media/PhotoGrid';
import Headline from '../../components/News/Headline';
import Poll from '../../components/News/Poll';
import Quiz from '../../components/News/Quiz';
import { useNewsItem } from '../../hooks/News/useNews';

function NewsMedia({ item: { type, mediaUrls } }) {
  if (type === 'video') return <Clip url={mediaUrls[0]} posterUrl={mediaUrls[1]} />;
  return mediaUrls.length > 0 && <PhotoGrid urls={mediaUrls} />;
}

export default function NewsItemScreen({ route }) {
  const opened = useNewsItem(route.params.itemId);
  return (
    <Page title="News" refresh={opened}>
      <QueryState query={opened}>
        {(item) => (
          <>
            <Headline item={item} variant="heading" />
            <NewsMedia item={item} />
            {item.body ? <Text>{item.body}</Text> : null}
            {item.type === 'poll' && <Poll poll={item} />}
            {item.type === 'quiz' && <Quiz quiz={item} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}

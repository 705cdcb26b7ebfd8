import { useState } from 'react';
import { View } from 'react-native';
import { ChipChoice, Empty, ListRow, PagedList, Panel, Row, RowGroup, Stack, TabPage } from '../../components/Common';
import Photo from '../../components/Common/Media/Photo';
import Headline from '../../components/News/Headline';
import { NEWS_CATEGORIES } from '../../constants/news.constants';
import { ROUTES } from '../../constants/routes.constants';
import { useNews } from '../../hooks/News/useNews';
import styles from '../../styles/Common/pictures.styles';

const FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(NEWS_CATEGORIES).map(([value, label]) => ({ value, label })),
];

function NewsPanel({ item, onPress }) {
  const cover = item.mediaUrls[item.type === 'video' ? 1 : 0];
  return (
    <Panel onPress={onPress}>
      <Row gap="md">
        <Stack fill>
          <Headline item={item} variant="subheading" />
        </Stack>
        {cover && (
          <View style={[styles.frame, styles.cover]}>
            <Photo small url={cover} />
          </View>
        )}
      </Row>
    </Panel>
  );
}

export default function NewsScreen({ navigation }) {
  const [category, setCategory] = useState(null);
  const news = useNews(category);
  return (
    <TabPage
      title="News"
      scroll={false}
      pinned={<ChipChoice scroll label="Category" options={FILTERS} value={category} onChange={setCategory} />}
    >
      <PagedList
        query={news}
        header={
          <RowGroup>
            <ListRow
              icon="forum-outline"
              title="Forum"
              subtitle="Talk golf with everyone"
              onPress={() => navigation.navigate(ROUTES.FORUM)}
            />
          </RowGroup>
        }
        renderItem={(item) => (
          <NewsPanel item={item} onPress={() => navigation.navigate(ROUTES.NEWS_ITEM, { itemId: item.id })} />
        )}
        whenEmpty={
          <Empty
            icon="newspaper-variant-outline"
            title="No news here yet"
            message="Try another category, or come back soon."
          />
        }
      />
    </TabPage>
  );
}

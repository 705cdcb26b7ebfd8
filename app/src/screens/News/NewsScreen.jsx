import { useState } from 'react';
import { ChipChoice, Empty, ListRow, PagedList, RowGroup, TabPage } from '../../components/Common';
import NewsCard from '../../components/News/NewsPanel';
import { NEWS_CATEGORIES } from '../../constants/news.constants';
import { useNews } from '../../hooks/News/useNews';

const FILTERS = [
  { value: null, label: 'All' },
  ...Object.entries(NEWS_CATEGORIES).map(([value, label]) => ({ value, label })),
];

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
              onPress={() => navigation.navigate('Forum')}
            />
          </RowGroup>
        }
        renderItem={(item) => (
          <NewsCard item={item} onPress={() => navigation.navigate('NewsItem', { itemId: item.id })} />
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

import { ListRow, RowGroup, Text } from '../../Common';

export default function FileGuide() {
  return (
    <>
      <Text tone="second">Choose a file just as you have it. You see what it holds before anything is added.</Text>
      <RowGroup>
        <ListRow
          icon="table-large"
          title="Your own spreadsheet"
          subtitle="CSV or Excel, with dates and scores: totals, a row a round or a row a hole."
        />
        <ListRow
          icon="golf"
          title="18Birdies, Hole19 or Golf Pad"
          subtitle="Ask that app for your data, and choose the file that it gives you."
        />
      </RowGroup>
      <Text variant="small" tone="third">
        Imported rounds are private until you share them, and an import can be undone here.
      </Text>
    </>
  );
}

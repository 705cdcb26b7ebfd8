import { ListRow, RowGroup, Text } from '../../Common';

export default function FileGuide() {
  return (
    <>
      <Text tone="second">
        Choose a CSV or Excel file with one round to a row. You see what it holds before anything is added.
      </Text>
      <RowGroup>
        <ListRow
          icon="calendar-blank-outline"
          title="Date, Course, Tee"
          subtitle="Name the course as it is in the app."
        />
        <ListRow icon="slope-uphill" title="Rating, Slope" subtitle="Leave them out to use the tee’s own." />
        <ListRow
          icon="table-large"
          title="Hole 1 to Hole 18"
          subtitle="Strokes, X for a pick-up, or blank if not played."
        />
        <ListRow
          icon="golf"
          title="Par 1 to 18, SI 1 to 18"
          subtitle="Only for a course with no scorecard in the app."
        />
      </RowGroup>
      <Text variant="small" tone="third">
        An export from this app already has these columns. Imported rounds are private until you share them.
      </Text>
    </>
  );
}

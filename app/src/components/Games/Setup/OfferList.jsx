import { ListRow, RowGroup, Stack, Text } from '../../Common';

/** Games or plays, each with its rule in a sentence. */
export default function OfferList({ title, offers, onPick }) {
  if (offers.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="eyebrow" tone="third">
        {title}
      </Text>
      <RowGroup>
        {offers.map((offer) => (
          <ListRow key={offer.name} title={offer.name} subtitle={offer.rule} onPress={() => onPick(offer)} />
        ))}
      </RowGroup>
    </Stack>
  );
}

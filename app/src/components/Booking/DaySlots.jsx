import { hasStarted } from '@golf-community/rules/booking/booking';
import { DAY_PARTS } from '../../constants/teeTimes.constants';
import { Bone, QueryState, Skeleton, Stack, Text } from '../Common';
import SlotGrid from './SlotGrid';
import SlotTile from './SlotTile';

const GHOSTS = Array.from({ length: 9 }, (_, id) => ({ id }));

const skeleton = (
  <Skeleton>
    <SlotGrid items={GHOSTS}>{() => <Bone height={84} />}</SlotGrid>
  </Skeleton>
);

/** The slots still to come, by part of the day. The part that was searched for leads. */
function sectionsOf(slots, wantedPart) {
  const toCome = slots.filter((slot) => !hasStarted(slot, new Date()));
  const parts = DAY_PARTS.map(({ from, before = '24:00', ...part }) => ({
    ...part,
    slots: toCome.filter(({ time }) => time >= from && time < before),
  })).filter((part) => part.slots.length > 0);
  const isWanted = (part) => part.value === wantedPart;
  return [...parts.filter(isWanted), ...parts.filter((part) => !isWanted(part))];
}

export default function DaySlots({ query, dayPart, players, chosenId, onChoose, whenEmpty }) {
  return (
    <QueryState query={query} skeleton={skeleton}>
      {({ items }) => {
        const sections = sectionsOf(items, dayPart);
        if (sections.length === 0) return whenEmpty;
        return sections.map(({ label, slots }) => (
          <Stack key={label} gap="sm" role="radiogroup" aria-label={label}>
            <Text variant="eyebrow" tone="third">
              {label}
            </Text>
            <SlotGrid items={slots}>
              {(slot) => <SlotTile slot={slot} players={players} isChosen={slot.id === chosenId} onChoose={onChoose} />}
            </SlotGrid>
          </Stack>
        ));
      }}
    </QueryState>
  );
}

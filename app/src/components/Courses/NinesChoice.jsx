import { courseOfNines, nineIdsOf, withFrontNine } from '@golf-community/rules/courses/nines';
import { useNinesKept } from '../../hooks/Courses/useNines';
import { ChipChoice, Panel, Stack, Text } from '../Common';

function NineChips({ label, ...choice }) {
  return (
    <Stack gap="none">
      <Text variant="eyebrow" tone="third">
        {label}
      </Text>
      <ChipChoice label={label} {...choice} />
    </Stack>
  );
}

function Pairings({ club, nineIds, onChange }) {
  const kept = useNinesKept(club);
  const choose = (course) => onChange(kept.find(({ id }) => id === course.id) ?? { ...course, teeSets: [] });
  const [front, back = null] = nineIds;
  const asFront = (nineId) => courseOfNines(club, withFrontNine(nineIds, nineId)) ?? courseOfNines(club, [nineId]);
  const asBack = (nineId) => courseOfNines(club, [front, nineId].filter(Boolean));
  const options = club.nines.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Panel>
      <NineChips label="First nine" options={options} value={front} onChange={(id) => choose(asFront(id))} />
      <NineChips
        label="Second nine"
        options={[...options.filter(({ value }) => asBack(value)), { value: null, label: 'None' }]}
        value={back}
        onChange={(id) => choose(asBack(id))}
      />
    </Panel>
  );
}

/** At a club with three or more nines, hands `onChange` the course that two of them make. Elsewhere it draws nothing. */
export default function NinesChoice({ course, onChange }) {
  const nineIds = nineIdsOf(course);
  return nineIds.length > 0 ? <Pairings club={course.club} nineIds={nineIds} onChange={onChange} /> : null;
}

import { ListRow, RowGroup, Section, Text } from '../../Common';

const LEAKS = {
  bigNumbers: { icon: 'chart-bell-curve', title: 'Doubles and worse', advice: 'From trouble, play for a bogey.' },
  threePutts: { icon: 'golf', title: 'Three-putts', advice: 'Practise pace on long putts.' },
  penalties: { icon: 'waves', title: 'Penalties', advice: 'Take the club that stays in play.' },
};

export default function WhatToPractise({ leaks }) {
  if (leaks.length === 0) return null;
  return (
    <Section title="What to practise">
      <Text variant="small" tone="third">
        Strokes lost a round, in your last 20.
      </Text>
      <RowGroup>
        {leaks.map(({ kind, value, holes }) => {
          const { advice, ...row } = LEAKS[kind];
          return (
            <ListRow
              key={kind}
              {...row}
              tint="warning"
              subtitle={`${advice} Over ${holes} holes.`}
              value={value.toFixed(1)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

import { distanceText } from '@golf-community/rules/games/measures';
import { memo, useState } from 'react';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import useCall from '../../hooks/Games/useCall';
import useSteadyHandler from '../../hooks/Scoring/useSteadyHandler';
import { Chip, ChipRow, Row, Stack, Text } from '../Common';
import MeasureSheet from './MeasureSheet';

/** A call that every hole asks keeps its chips as they are from one hole to the next. */
const Choice = memo(function Choice({ at, onChoose, ...chip }) {
  return <Chip {...chip} onPress={() => onChoose(at)} />;
});

function Distance({ offer, call, onChange }) {
  const [unit] = useLengthUnit();
  const [isOpen, setOpen] = useState(false);
  const label = call.distance == null ? 'Add distance' : distanceText(call.distance, offer.measure, unit);
  return (
    <>
      <Chip icon="tape-measure" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <MeasureSheet
          title={offer.prompt}
          measure={offer.measure}
          unit={unit}
          metres={call.distance}
          onSave={(distance) => onChange({ ...call, distance })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** One of `callsOffered`. A tap stores the call at once, apart from the hole's scores, and another takes it back. */
export default function CallChoices({ roundId, offer, onCalled }) {
  const makeCall = useCall(roundId);
  const { gameId, number, prompt, choices, measure } = offer;
  const send = async (call, cleared) => (await makeCall({ gameId, number, call, cleared })) && onCalled?.();
  const choose = useSteadyHandler((at) => send(choices[at].call, choices[at].chosen));
  const measured = measure && choices.find(({ chosen }) => chosen);
  const isBrief = choices.length === 1 && !measure;
  const Frame = isBrief ? Row : Stack;

  return (
    <Frame gap={isBrief ? 'sm' : 'none'}>
      <Text variant="label" fill={isBrief}>
        {prompt}
      </Text>
      <ChipRow>
        {choices.map(({ label, chosen }, at) => (
          <Choice
            key={at}
            label={label}
            aria-label={`${prompt} ${label}`}
            selected={chosen}
            at={at}
            onChoose={choose}
          />
        ))}
        {measured && <Distance offer={offer} call={measured.call} onChange={send} />}
      </ChipRow>
    </Frame>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { dotted } from '../../helpers/Common/wording.helper';
import { formatJourney, placeOf } from '../../helpers/Courses/courseText.helper';
import { useDeviceLocation } from '../../hooks/Common/useDeviceLocation';
import { useLikelyDuplicates } from '../../hooks/Courses/useDirectory';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import { ListRow, RowGroup, Section, Sheet } from '../Common';
import { CountryField, Field, FormField } from '../Common/Form';
import LazyMap from './Directory/LazyMap';
import LocationNotice from './LocationNotice';
import ShareSwitch from './ShareSwitch';

/** The golfer's position is taken only once they say that they are at the course, since it is shown to everyone. */
function PlaceField({ form, country, place }) {
  const { errors } = useFormState({ control: form.control });
  const [isThere, setThere] = useState(false);
  const [isPinning, setPinning] = useState(false);
  const { position, status } = useDeviceLocation(isThere);

  function moveTo({ lat, lng }) {
    form.setValue('lng', lng);
    form.setValue('lat', lat, { shouldDirty: true, shouldValidate: true });
  }
  const follow = useEffectEvent(moveTo);
  useEffect(() => {
    if (position) follow(position);
  }, [position]);

  function openMap() {
    setThere(false);
    setPinning(true);
  }

  function takePin(point) {
    moveTo(point);
    setPinning(false);
  }

  const hint = place && `Placed at ${place.lat.toFixed(3)}, ${place.lng.toFixed(3)}.`;
  return (
    <Field label="Where is it?" hint={hint} error={errors.lat?.message}>
      <RowGroup>
        <ListRow icon="crosshairs-gps" title="I am at the course" trailing={null} onPress={() => setThere(true)} />
        <ListRow icon="map-marker-outline" title={place ? 'Move the pin' : 'Pin it on the map'} onPress={openMap} />
      </RowGroup>
      <LocationNotice status={status} outcome="pin it on the map" />
      <Sheet open={isPinning} title="Pin the course" scroll={false} onClose={() => setPinning(false)}>
        <LazyMap kind="pin" country={country} place={place} onPlace={takePin} />
      </Sheet>
    </Field>
  );
}

function LikelyDuplicates({ onPick, ...typed }) {
  const [unit] = useLengthUnit();
  const courses = useLikelyDuplicates(typed);
  if (courses.length === 0) return null;
  return (
    <Section title="Is it one of these?">
      <RowGroup>
        {courses.map((course) => (
          <ListRow
            key={course.id}
            icon="golf"
            title={course.name}
            subtitle={dotted([placeOf(course), course.distanceKm != null && formatJourney(course.distanceKm, unit)])}
            onPress={() => onPick(course.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** With `onDuplicate(courseId)`, the course is not yet in the directory, and the golfer chooses whether to share it. */
export default function OwnCourseFields({ form, onDuplicate }) {
  const { name, country, lat, lng, shared } = useWatch({ control: form.control });
  const place = lat == null ? null : { lat, lng };
  return (
    <>
      <FormField form={form} name="name" label="Course name" autoCapitalize="words" />
      <FormField form={form} name="town" label="Town" hint="Optional." autoCapitalize="words" />
      <FormField form={form} name="country" as={CountryField} />
      {onDuplicate && <ShareSwitch form={form} />}
      {shared && <PlaceField form={form} country={country} place={place} />}
      {shared && onDuplicate && <LikelyDuplicates name={name} country={country} place={place} onPick={onDuplicate} />}
    </>
  );
}

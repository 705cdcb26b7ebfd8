import usePreference from '../Common/usePreference';

/** `[unit, setUnit]`. The unit is `yards` or `metres`, which is also the key of a hole's length. */
export default function useLengthUnit() {
  return usePreference('length-unit', 'yards');
}

import { useState } from 'react';
import { countryName } from '../../../helpers/Common/countries.helper';
import { useCourseCountries } from '../../../hooks/Courses/useDirectory';
import { Chip, ChipChoice, ChipRow, PickerSheet } from '../../Common';

const EVERYWHERE = { value: null, label: 'All countries' };

function CountrySheet(picker) {
  return <PickerSheet title="Country" options={[EVERYWHERE, ...useCourseCountries()]} {...picker} />;
}

export default function DirectoryFilters({ directory, ordered }) {
  const { country, setCountry, order, setOrder, filters } = directory;
  const [picking, setPicking] = useState(false);
  const orders = [
    { value: 'suggested', label: filters.q ? 'Best match' : 'For you' },
    { value: 'distance', label: 'Nearest' },
    { value: 'rating', label: 'Top rated' },
    ...(filters.q ? [] : [{ value: 'name', label: 'A–Z' }]),
  ];
  const chosen = filters.q && order === 'name' ? 'suggested' : order;

  return (
    <ChipRow scroll>
      <Chip
        opens
        label={country ? countryName(country) : 'Country'}
        selected={Boolean(country)}
        onPress={() => setPicking(true)}
      />
      {ordered && <ChipChoice label="Sort by" options={orders} value={chosen} onChange={setOrder} />}
      {picking && <CountrySheet value={country} onChange={setCountry} onClose={() => setPicking(false)} />}
    </ChipRow>
  );
}

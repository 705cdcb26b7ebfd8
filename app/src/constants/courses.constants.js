export const LENGTH_UNITS = [
  { value: 'yards', label: 'Yards' },
  { value: 'metres', label: 'Metres' },
];

export const GENDERS = [
  { value: 'men', label: 'Men' },
  { value: 'women', label: 'Women' },
];

export const STAR_WORDS = ['Poor', 'Fair', 'Good', 'Very good', 'Outstanding'];

export const COURSE_KEYS = {
  all: ['courses'],
  search: (filters) => ['courses', 'search', filters],
  markers: (view) => ['courses', 'markers', view],
  countries: ['courses', 'countries'],
  mine: ['courses', 'mine'],
  onPhone: ['courses', 'on-phone'],
  opened: ['courses', 'opened'],
  course: (courseId) => ['courses', 'opened', courseId],
  guide: (courseId) => ['courses', 'opened', courseId, 'guide'],
  reviews: (courseId, sort) => ['courses', courseId, 'reviews', sort],
};

export const LENGTH_UNITS = [
  { value: 'yards', label: 'Yards' },
  { value: 'metres', label: 'Metres' },
];

export const GENDERS = [
  { value: 'men', label: 'Men' },
  { value: 'women', label: 'Women' },
];

export const REVIEW_SORTS = [
  { value: 'newest', label: 'Newest' },
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
];

export const STAR_WORDS = ['Poor', 'Fair', 'Good', 'Very good', 'Outstanding'];

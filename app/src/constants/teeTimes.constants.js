export const DAY_PARTS = [
  { value: 'early', label: 'Early', hint: 'Before 09:00', from: '00:00', before: '09:00' },
  { value: 'morning', label: 'Morning', hint: '09:00 to noon', from: '09:00', before: '12:00' },
  { value: 'afternoon', label: 'Afternoon', hint: 'Noon to 15:00', from: '12:00', before: '15:00' },
  { value: 'twilight', label: 'Twilight', hint: 'From 15:00', from: '15:00' },
];

export const STATUS_BADGES = {
  pending: { label: 'Pending', tint: 'warning', icon: 'timer-sand' },
  confirmed: { label: 'Confirmed', tint: 'good', icon: 'check' },
  cancelled: { label: 'Cancelled', tint: 'bad', icon: 'close' },
  completed: { label: 'Completed', tint: 'neutral', icon: 'flag-checkered' },
  no_show: { label: 'No-show', tint: 'warning', icon: 'account-off-outline' },
};

import greensomes from './greensomes.js';

export default {
  ...greensomes,
  name: 'Chapman',
  rule: 'Both partners drive and play each other’s ball, then choose one and alternate.',
};

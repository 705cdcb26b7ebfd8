export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radius = { badge: 8, control: 12, panel: 16, sheet: 24, pill: 999 };

export const size = { touch: 48, control: 52, column: 640 };

export const shadow = {
  panel: { boxShadow: '0 1px 2px rgba(25, 30, 36, 0.05)' },
  raised: { boxShadow: '0 1px 4px rgba(25, 30, 36, 0.16)' },
  floating: { boxShadow: '0 8px 24px rgba(25, 30, 36, 0.2)' },
};

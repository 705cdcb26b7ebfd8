/** Props for a drawn part of a control, which is read out as `label`. A phone would flatten the view and lose it. */
export const asPicture = (label) => ({ role: 'img', 'aria-label': label, collapsable: false });

// A phone runs one copy of the app.
export const isTabInUse = () => true;
export const watchOtherTabs = () => () => {};

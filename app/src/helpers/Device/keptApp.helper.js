// A phone's app is installed whole.
export const canKeepApp = true;
export const isAppKept = () => true;
export function keepApp() {}

/** Golf's figures have one decimal, which a float cannot hold, so the rules work in whole tenths. */
export const toTenths = (figure) => Math.round(figure * 10);

/** Divides whole numbers. A half goes to the higher number, and the answer is never −0. */
export const divideRounded = (dividend, divisor) => Math.floor((2 * dividend + divisor) / (2 * divisor)) + 0;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

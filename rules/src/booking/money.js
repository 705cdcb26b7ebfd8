// ISO 4217's exceptions to two decimals. Intl's own table differs between phones.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** A stake in points has no currency, and is whole. */
export function currencyDecimals(currency) {
  if (currency === null || NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Sums are made in a currency's smallest coin, where they are exact. */
export const toCoins = (amount, currency) => Math.round(amount * 10 ** currencyDecimals(currency));

export const fromCoins = (coins, currency) => coins / 10 ** currencyDecimals(currency);

// Making a formatter takes far longer than using one, and a day's tee sheet shows a hundred prices.
const formatters = new Map();

/** "£49.50", "¥12,000", "THB 2,400.00". */
export function formatMoney(amount, currency) {
  if (!formatters.has(currency)) {
    const decimals = currencyDecimals(currency);
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    formatters.set(currency, new Intl.NumberFormat('en', { style: 'currency', currency, ...digits }));
  }
  return formatters.get(currency).format(amount);
}

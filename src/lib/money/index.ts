export { CURRENCIES, getCurrency, getDefaultCurrencyCode, type Currency } from "./currencies";
export { formatAmount, formatMoney, formatMoneyWithCode } from "./format-amount";
export { parseAmount } from "./parse-amount";
export { splitEqually } from "./split-equally";

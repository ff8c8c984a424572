export { CURRENCIES, getCurrency, getDefaultCurrencyCode, type Currency } from "./currencies";
export { formatAmount, formatMoney, formatMoneyWithCode } from "./format-amount";
export {
  getMaxAmountMinor,
  parseAmount,
  type AmountError,
  type ParsedAmount,
} from "./parse-amount";
export { splitEqually } from "./split-equally";

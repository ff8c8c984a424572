import type { Language } from "@/i18n/translation";
import { CURRENCIES } from "@/lib/money";
import type { Currency } from "@/lib/money/currencies";
import { foldText } from "@/lib/text";

const COMMON_CODES = ["USD", "EUR", "MXN", "ARS", "COP", "CLP", "PEN", "BRL", "CAD", "GBP"];

/** Matches code, symbol or name. `preferredCodes` and the common ones lead; the rest go by name. */
export function searchCurrencies(
  query: string,
  language: Language,
  preferredCodes: string[],
): Currency[] {
  const foldedQuery = foldText(query.trim());
  const leadingCodes = [foldedQuery.toUpperCase(), ...preferredCodes, ...COMMON_CODES];

  return CURRENCIES.map((currency) => {
    const index = leadingCodes.indexOf(currency.code);
    const name = foldText(currency.names[language]);
    return { currency, name, rank: index === -1 ? leadingCodes.length : index };
  })
    .filter(({ currency: { code, symbol }, name }) =>
      `${foldText(code)} ${foldText(symbol)} ${name}`.includes(foldedQuery),
    )
    .sort((first, second) => first.rank - second.rank || (first.name < second.name ? -1 : 1))
    .map(({ currency }) => currency);
}

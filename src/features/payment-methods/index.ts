export { HandleFields } from "./components/handle-fields";
export {
  createHandlesSchema,
  formatProviderNames,
  handleTextsSchema,
  listFilledProviders,
  listInvalidProviders,
  toHandles,
  toHandleTexts,
} from "./lib/handles";
export { isCurrencySupported, PAYMENT_PROVIDERS, PROVIDER_NAMES } from "./lib/providers";

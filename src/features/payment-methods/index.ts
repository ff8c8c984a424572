export { HandleFields } from "./components/handle-fields";
export {
  createHandlesSchema,
  formatProviderNames,
  handleTextsSchema,
  listFilledProviders,
  listInvalidProviders,
  toHandles,
  toHandleTexts,
  type HandleTexts,
} from "./lib/handles";
export {
  isCurrencySupported,
  PAYMENT_PROVIDERS,
  PROVIDER_NAMES,
  type PaymentProvider,
} from "./lib/providers";

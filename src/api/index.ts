export { REQUEST_TIMEOUT_MS, requireOnline } from "./api-client";
export {
  ApiProvider,
  useAccountData,
  useApi,
  useApiClient,
  useCurrentUser,
  useOptionalUser,
  useSession,
} from "./api-context";
export { ApiError, hasErrorCode, isRefusal, toApiError, type FieldError } from "./api-error";
export { getApiUrl } from "./api-url";
export { subscribeToResume, useIsOnline, watchConnectivity } from "./connectivity";
export { createApi, type AccountData, type Api } from "./create-api";
export { downloadFile, type TransferDependencies } from "./download-file";
export { getErrorMessage, getFieldErrorMessage } from "./error-messages";
export { invalidateAgreement } from "./invalidation";
export { useLiveUpdates } from "./live-updates/use-live-updates";
export { queryKeys } from "./query-keys";
export { getAuthorizationHeaders, type Session } from "./session-store";
export type * from "./types";
export { useAgreementMutation, type AgreementMutation } from "./use-agreement-mutation";
export { getCachedItems, usePagedQuery, type PagedQuery } from "./use-paged-query";

import { LINK_TOURS } from "./page-tours/link-tours";
import { RECEIPT_TOURS } from "./page-tours/receipt-tours";
import { SITE_TOURS } from "./page-tours/site-tours";

/** Together these visit every state of every web page, for the screenshots and for axe. */
export const PAGE_TOURS = { ...LINK_TOURS, ...RECEIPT_TOURS, ...SITE_TOURS };

import type { agreements as english } from "../en/agreements";

export const agreements: typeof english = {};

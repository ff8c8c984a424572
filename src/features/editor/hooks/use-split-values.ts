import { useWatch } from "react-hook-form";

import type { SplitValues } from "@/features/drafts/lib/split";

import type { EditorForm } from "../lib/editor-form";

export function useSplitValues({ control }: EditorForm): SplitValues {
  const [allocationTexts, amountText, currency, isAuthorInSplit, participants, payer] = useWatch({
    control,
    name: ["allocationTexts", "amountText", "currency", "isAuthorInSplit", "participants", "payer"],
  });
  return { allocationTexts, amountText, currency, isAuthorInSplit, participants, payer };
}

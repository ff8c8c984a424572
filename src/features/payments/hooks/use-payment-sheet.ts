import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { Schemas } from "@/api";

export type PaymentSheetState = {
  isOpen: boolean;
  paymentId: string;
  open(): void;
  close(): void;
};

/**
 * Keeps one `paymentId` until the agreement is seen to hold it, which also closes the sheet. A
 * payment whose response was lost then counts once, even when the sheet is reopened to retry it.
 */
export function usePaymentSheet({ payments }: Schemas["Agreement"]): PaymentSheetState {
  const [isOpen, setIsOpen] = useState(false);
  const [paymentId, setPaymentId] = useState(() => randomUUID());
  const isStored = payments.some(({ id }) => id === paymentId);

  return {
    isOpen: isOpen && !isStored,
    paymentId,
    open() {
      if (isStored) setPaymentId(randomUUID());
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}

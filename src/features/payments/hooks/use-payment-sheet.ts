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
 * Keeps one `paymentId` until the agreement is seen to hold it. A payment whose response was lost
 * then counts once, even when the user closes the sheet before trying again.
 */
export function usePaymentSheet({ payments }: Schemas["Agreement"]): PaymentSheetState {
  const [isOpen, setIsOpen] = useState(false);
  const [paymentId, setPaymentId] = useState(() => randomUUID());

  return {
    isOpen,
    paymentId,
    open() {
      if (payments.some(({ id }) => id === paymentId)) setPaymentId(randomUUID());
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}

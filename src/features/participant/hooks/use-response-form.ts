import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";

import { useOptionalUser, type Schemas } from "@/api";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useTranslation } from "@/i18n";

import { useLinkCode, type LinkCode } from "./use-link-code";
import { useSubmitResponse } from "./use-submit-response";
import { createResponseSchema, type ResponseValues } from "../lib/schemas";
import { findOwnSlot, listOpenSlots } from "../lib/slots";

/** How the responder proves their email: by session, or by a code that is yet to be sent or was. */
export type ResponseStep = "session" | "email" | "code";

export type ResponseForm = {
  control: Control<ResponseValues>;
  step: ResponseStep;
  code: LinkCode;
  slots: Schemas["Participant"][];
  slot: Schemas["Participant"] | undefined;
  slotError: string | undefined;
  /** The last request's failure. */
  error: Error | null;
  isPending: boolean;
  isDeclining: boolean;
  selectSlot(slot: Schemas["Participant"]): void;
  /** Absent where the viewer's slot takes no other email. */
  changeEmail?(): void;
  /** Absent unless the signed-in user chose another email. */
  returnToSession?(): void;
  focusEmail(): void;
  sendCode(): void;
  confirm(): void;
  startDecline(): void;
  cancelDecline(): void;
  decline(reason: string): void;
  clearError(): void;
};

type ResponseFormOptions = { onSlotMissing(): void; onRecorded(): void };

export function useResponseForm(
  agreement: FinalizedAgreement,
  { onSlotMissing, onRecorded }: ResponseFormOptions,
): ResponseForm {
  const { t } = useTranslation();
  const user = useOptionalUser();
  const ownSlot = findOwnSlot(agreement);
  const slots = listOpenSlots(agreement);
  const onlySlot = slots.length === 1 ? slots[0] : undefined;

  // Never derived from `slots`: when the chosen one closes, another must not take its place.
  const [slotId, setSlotId] = useState(onlySlot?.id);
  const [isSlotRequested, setIsSlotRequested] = useState(false);
  const [prefersOtherEmail, setPrefersOtherEmail] = useState(false);
  const [isDeclining, setIsDeclining] = useState(false);
  const slot = slots.find(({ id }) => id === slotId);

  const form = useForm({
    resolver: zodResolver(createResponseSchema(t)),
    defaultValues: {
      name: ownSlot?.typedName ?? ownSlot?.name ?? user?.displayName ?? onlySlot?.name ?? "",
      email: ownSlot?.verifiedEmail ?? user?.email ?? "",
    },
  });
  const code = useLinkCode(agreement, "response", ({ participantId, name, email }) => {
    setSlotId(participantId);
    form.reset({ name, email });
  });
  const submission = useSubmitResponse(agreement, code, onRecorded);

  const canUseSession = user !== null && (!ownSlot || ownSlot.verifiedEmail === user.email);
  const stepBeforeCode = canUseSession && !prefersOtherEmail ? "session" : "email";
  const step = code.sent ? "code" : stepBeforeCode;

  function clearError(): void {
    code.request.reset();
    submission.reset();
  }

  function submitForm(onValid: (values: ResponseValues & { participantId: string }) => void): void {
    if (!slot) {
      setIsSlotRequested(true);
      return onSlotMissing();
    }
    clearError();
    void form.handleSubmit((values) => onValid({ ...values, participantId: slot.id }))();
  }

  function submitDecisionForm(onValid: Parameters<typeof submitForm>[0]): void {
    if (step !== "code" || code.validate()) submitForm(onValid);
  }

  function submitDecision(decision: Schemas["Decision"], declineReason?: string): void {
    submitDecisionForm(({ email, ...values }) => {
      setIsDeclining(false);
      submission.mutate({
        ...values,
        decision,
        declineReason,
        ...(step === "code" && { email, verificationCode: code.value }),
      });
    });
  }

  function switchEmail(isOther: boolean): void {
    submission.reset();
    code.discard();
    setPrefersOtherEmail(isOther);
    // A mistyped email stays, to be corrected.
    if (step !== "code") form.resetField("email", { defaultValue: isOther ? "" : user?.email });
  }

  return {
    control: form.control,
    step,
    code,
    slots,
    slot,
    slotError: isSlotRequested && !slot ? t("participant.slots.required") : undefined,
    error: submission.error ?? code.request.error,
    isPending: submission.isPending || (step === "email" && code.request.isPending),
    isDeclining,
    selectSlot({ id, name }) {
      clearError();
      setSlotId(id);
      const typedName = form.getValues("name");
      if (!typedName || (!user && typedName === slot?.name)) form.setValue("name", name);
    },
    changeEmail: ownSlot ? undefined : () => switchEmail(true),
    returnToSession: canUseSession && step === "email" ? () => switchEmail(false) : undefined,
    focusEmail: () => form.setFocus("email"),
    sendCode: () =>
      submitForm(({ participantId, name, email }) =>
        code.request.mutate({ participantId, name, email }),
      ),
    confirm: () => submitDecision("confirm"),
    startDecline: () => submitDecisionForm(() => setIsDeclining(true)),
    cancelDecline: () => setIsDeclining(false),
    decline: (reason) => submitDecision("decline", reason),
    clearError,
  };
}

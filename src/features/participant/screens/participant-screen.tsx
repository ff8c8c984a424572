import { Redirect, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { useOptionalUser } from "@/api";
import { isNotFound, RecordPlaceholder } from "@/features/detail/components/record-placeholder";
import { useTranslation } from "@/i18n";

import { Invitation } from "../components/invitation";
import { Receipt } from "../components/receipt";
import { useLink } from "../hooks/use-link";
import { findOwnSlot } from "../lib/slots";

export function ParticipantScreen(): ReactElement {
  const { shareToken } = useLocalSearchParams<{ shareToken: string }>();
  const userId = useOptionalUser()?.id;
  // Nothing that was entered may carry over to another link or account.
  return <LinkedAgreement key={`${shareToken}/${userId}`} shareToken={shareToken} />;
}

function LinkedAgreement({ shareToken }: { shareToken: string }): ReactElement {
  const { t } = useTranslation();
  const query = useLink(shareToken);
  const [lastStep, setLastStep] = useState<"opened" | "responded" | "reconsidered">("opened");
  const agreement = query.data;

  if (!agreement || isNotFound(query)) {
    return (
      <RecordPlaceholder
        query={query}
        notFound={{
          icon: "link-2",
          title: t("participant.deadLink.title"),
          message: t("participant.deadLink.message"),
        }}
      />
    );
  }
  if (agreement.viewerRole === "author") return <Redirect href={`/agreements/${agreement.id}`} />;

  const ownSlot = findOwnSlot(agreement);
  const isReconsidering = lastStep === "reconsidered" && agreement.actions.includes("respond");
  if (ownSlot?.respondedAt && !isReconsidering) {
    return (
      <Receipt
        agreement={agreement}
        query={query}
        status={ownSlot.status}
        respondedAt={ownSlot.respondedAt}
        isNew={lastStep === "responded"}
        onReconsider={() => setLastStep("reconsidered")}
      />
    );
  }
  return (
    <Invitation
      // A recovered receipt tells the form whose slot and email to start from.
      key={agreement.viewerParticipantId}
      agreement={agreement}
      query={query}
      onRecorded={() => setLastStep("responded")}
    />
  );
}

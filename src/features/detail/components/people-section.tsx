import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import type { Schemas } from "@/api";
import { FieldMessage, Section } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { ParticipantRow, type ParticipantRowOptions } from "./participant-row";
import { PersonDivider, PersonRow } from "./person-row";
import { ResponseIcon } from "./response-icon";

type PeopleSectionProps = {
  author: { name: string; finalizedAt: string; isViewer?: boolean; caption?: string | null };
  participants: Schemas["Participant"][];
  hint?: string;
  getRowOptions?(participant: Schemas["Participant"]): ParticipantRowOptions;
};

export function PeopleSection({
  author,
  participants,
  hint,
  getRowOptions,
}: PeopleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();

  return (
    <Section label={t("detail.people.title")}>
      <View>
        <PersonRow
          name={author.name}
          isViewer={author.isViewer ?? false}
          tone="primary"
          captions={[
            t("detail.finalized", { time: formatDateTime(author.finalizedAt) }),
            author.caption,
          ]}
          trailing={<ResponseIcon status="confirmed" />}
        />
        {participants.map((participant) => (
          <Fragment key={participant.id}>
            <PersonDivider />
            <ParticipantRow participant={participant} {...getRowOptions?.(participant)} />
          </Fragment>
        ))}
      </View>
      <FieldMessage hint={hint} />
    </Section>
  );
}

import { activity } from "./activity";
import { agreements } from "./agreements";
import { attachments } from "./attachments";
import { auth } from "./auth";
import { common } from "./common";
import { detail } from "./detail";
import { editor } from "./editor";
import { errors } from "./errors";
import { participant } from "./participant";
import { payments } from "./payments";
import { photoDraft } from "./photo-draft";
import { settings } from "./settings";
import { templates } from "./templates";

export const es = {
  activity,
  agreements,
  attachments,
  auth,
  common,
  detail,
  editor,
  errors,
  participant,
  payments,
  photoDraft,
  settings,
  templates,
};

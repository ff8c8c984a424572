import { Redirect } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { ImageViewer } from "../components/image-viewer";
import { PdfViewer } from "../components/pdf-viewer";
import { clearViewerSelection, viewerStore } from "../lib/attachment-viewer";

export function AttachmentScreen(): ReactElement {
  const [selection] = useState(viewerStore.getState().selection);
  useEffect(clearViewerSelection, []);
  if (!selection) return <Redirect href="/" />;

  const { attachment, siblings } = selection;
  if (attachment.kind === "pdf") return <PdfViewer attachment={attachment} />;
  const images = siblings.filter(({ kind }) => kind === "image");
  return <ImageViewer initialImage={attachment} images={images} />;
}

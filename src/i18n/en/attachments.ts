export const attachments = {
  title: "Photos and PDFs",
  none: "None",
  count: { one: "1 file", other: "%{count} files" },
  failedCount: { one: "1 file didn't upload", other: "%{count} files didn't upload" },
  kinds: { image: "Photo", pdf: "PDF" },
  sources: { camera: "Take photo", library: "Choose photo", pdf: "Choose PDF" },
  limitsHint: "Up to %{maxCount} files, %{maxSize} each. Anyone with the link can open them.",
  fullHint: "You've added all %{maxCount} files. Remove one to add another.",
  status: {
    waiting: "Waiting to upload",
    offline: "Uploads when you're online",
    uploading: "Uploading",
    failed: "Not uploaded",
  },
  uploadProgress: "Uploading %{name}",
  refusals: {
    tooLarge: "“%{name}” is larger than %{maxSize}. Choose a smaller file.",
    tooMany: "“%{name}” wasn't added. An agreement holds up to %{maxCount} files.",
    unreadable: "“%{name}” couldn't be added. Check that it opens and that your phone has space.",
  },
  photoFailed: "That photo couldn't be opened. Try again or choose another.",
  pdfPickerFailed: "That file couldn't be opened. Try again or choose another.",
  cameraDenied: {
    title: "Camera access is off",
    message: "Consta uses the camera only when you take a photo. Allow it in Settings to continue.",
  },
  libraryDenied: {
    title: "Photo access is off",
    message: "Consta sees only the photos you choose. Allow it in Settings to continue.",
  },
  viewer: {
    openElsewhere: "Open in another app",
    previous: "Previous photo",
    next: "Next photo",
    position: "%{position} of %{total}",
    pdfFailed: {
      title: "This PDF can't be shown here",
      message: "It may need a password. Try opening it in another app.",
    },
  },
};

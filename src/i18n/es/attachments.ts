import type { attachments as english } from "../en/attachments";

export const attachments: typeof english = {
  title: "Fotos y PDF",
  none: "Ninguno",
  count: { one: "1 archivo", other: "%{count} archivos" },
  failedCount: { one: "No se subió 1 archivo", other: "No se subieron %{count} archivos" },
  kinds: { image: "Foto", pdf: "PDF" },
  sources: { camera: "Tomar foto", library: "Elegir foto", pdf: "Elegir PDF" },
  limitsHint:
    "Hasta %{maxCount} archivos de %{maxSize} cada uno. Quien tenga el enlace podrá abrirlos.",
  fullHint: "Ya agregaste los %{maxCount} archivos. Quita uno para agregar otro.",
  status: {
    waiting: "Por subir",
    offline: "Se subirá al conectarte",
    uploading: "Subiendo",
    failed: "No se subió",
  },
  uploadProgress: "Subiendo %{name}",
  refusals: {
    tooLarge: "“%{name}” pesa más de %{maxSize}. Elige un archivo más pequeño.",
    tooMany: "No se agregó “%{name}”. Un acuerdo admite hasta %{maxCount} archivos.",
    unreadable: "No se pudo agregar “%{name}”. Revisa que se abra y que tu teléfono tenga espacio.",
  },
  photoFailed: "No se pudo abrir esa foto. Inténtalo de nuevo o elige otra.",
  pdfPickerFailed: "No se pudo abrir ese archivo. Inténtalo de nuevo o elige otro.",
  cameraDenied: {
    title: "El acceso a la cámara está desactivado",
    message: "Consta usa la cámara solo cuando tomas una foto. Actívalo en Ajustes para continuar.",
  },
  libraryDenied: {
    title: "El acceso a tus fotos está desactivado",
    message: "Consta solo ve las fotos que eliges. Actívalo en Ajustes para continuar.",
  },
  viewer: {
    openElsewhere: "Abrir en otra app",
    previous: "Foto anterior",
    next: "Foto siguiente",
    position: "%{position} de %{total}",
    pdfFailed: {
      title: "No se puede mostrar este PDF aquí",
      message: "Puede que necesite contraseña. Intenta abrirlo en otra app.",
    },
  },
};

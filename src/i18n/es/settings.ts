import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  sections: { preferences: "Preferencias", data: "Tus datos" },
  followSystem: "Sistema",
  saved: "Guardado",
  language: { label: "Idioma" },
  appearance: { label: "Apariencia", light: "Clara", dark: "Oscura" },
  reminders: { label: "Recordatorios", description: "Un correo cuando te toque pagar" },
  name: {
    label: "Nombre",
    hint: "Los acuerdos que ya finalizaste conservan el nombre con el que se hicieron.",
  },
  handles: {
    label: "Formas de pago",
    none: "Ninguna",
    message:
      "Se completan solas en los acuerdos nuevos en los que te pagan. Cualquiera con el enlace del acuerdo puede verlas.",
  },
  export: {
    label: "Exportar mis datos",
    description: "Perfil, borradores, registros y archivos",
    failed: "La exportación no terminó. Inténtalo de nuevo.",
  },
  deleteAccount: {
    label: "Eliminar cuenta",
    title: "¿Eliminar tu cuenta?",
    message:
      "Tu perfil, tus borradores y tu correo se borran para siempre, igual que los acuerdos que nadie más tiene.\n\nLas demás personas de tus acuerdos conservan su registro: los términos, las formas de pago, los archivos, tu nombre y cuándo confirmaste.",
    done: "Tu cuenta se eliminó",
  },
  about: {
    label: "Acerca de Consta",
    version: "Versión %{version}",
    purpose: {
      title: "Qué es Consta",
      text: "Un registro claro de quién acordó qué, y cuándo. No es asesoría legal y nunca mueve dinero.",
    },
    stored: {
      title: "Qué se guarda",
      text: "Tu correo, nombre, idioma, zona horaria y formas de pago. Tus acuerdos, con sus archivos, respuestas y pagos, y los contactos que escribes. No hay anuncios ni rastreo.",
    },
    visibility: {
      title: "Quién lo ve",
      text: "Solo tú ves tus borradores y los contactos que escribes. Cualquiera con un enlace ve sus términos, formas de pago, archivos, nombres y quién confirmó. Quienes respondieron también ven los correos verificados de los demás.",
    },
    drafting: {
      title: "Borrador desde una foto",
      text: "La foto se lee en este teléfono. Solo el texto se envía al servicio de IA, y solo si aceptas.",
    },
    deletion: {
      title: "Si eliminas tu cuenta",
      text: "Se borran tu perfil, tus borradores y tu correo. Los demás conservan los registros que comparten contigo, con tu nombre y las fechas.",
    },
    privacyPage: "Leer la página de privacidad",
  },
};

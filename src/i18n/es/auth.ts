import type { auth as english } from "../en/auth";

export const auth: typeof english = {
  welcome: {
    title: "Dilo una vez.\nY que conste.",
    message: "Escribe lo que acordaron y envía un enlace. Lo confirman sin instalar nada.",
    emailLabel: "Correo",
    emailPlaceholder: "tu@ejemplo.com",
    sendCode: "Enviarme un código",
  },
  illustration: {
    title: "Préstamo del auto",
    amount: "$750.00",
    participant: "Diego",
    firstTime: "9 ene, 6:12 p.m.",
    secondTime: "9 ene, 6:14 p.m.",
  },
  code: {
    title: "Revisa tu correo",
    message: "Enviamos un código a %{email}.",
    hint: "Sirve por 10 minutos. ¿No lo ves? Busca en spam.",
    incomplete: "Escribe los 6 dígitos.",
    resend: "Enviar un código nuevo",
    resendIn: "Puedes pedir otro código en %{seconds} s",
    resent: "Código nuevo enviado",
  },
  name: {
    title: "¿Cómo te llamas?",
    message: "Tu nombre aparece en los acuerdos que envías y confirmas.",
    label: "Tu nombre",
    placeholder: "Nombre y apellido",
    required: "Escribe tu nombre.",
    tooLong: "Usa %{limit} caracteres como máximo.",
    useOtherEmail: "Usar otro correo",
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message: "Tus acuerdos se quedan en tu cuenta. Inicia sesión de nuevo para verlos.",
    unsyncedMessage: {
      one: "%{count} borrador está solo en este teléfono y se perderá. Conéctate a internet antes para conservarlo.",
      other:
        "%{count} borradores están solo en este teléfono y se perderán. Conéctate a internet antes para conservarlos.",
    },
  },
};

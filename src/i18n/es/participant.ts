import type { participant as english } from "../en/participant";

export const participant: typeof english = {
  otherLanguage: "English",
  invitation: "%{name} te pide confirmar",
  writtenBy: "Un acuerdo de %{name}",
  allConfirmed: "Todos confirmaron este acuerdo.",
  amount: { total: "Total", participants: "Le pagas a %{name}", author: "%{name} te paga" },
  due: "Vence",
  confirm: "Confirmar",
  confirmAs: "Confirmar como %{name}",
  acknowledgeRevision: "Ya leí los cambios",
  snapshotMismatch:
    "Este texto no coincide con su huella, así que no se confirmó nada. Abre el enlace de nuevo y, si vuelve a pasar, avísale a quien creó el acuerdo.",
  slots: { title: "¿Quién eres?", required: "Primero elige tu nombre." },
  email: {
    label: "Tu correo",
    hint: "Te enviamos un código de 6 dígitos. Luego confirmas o rechazas.",
    reservedHint: "Usa tu correo %{emailHint}. Ahí te enviamos un código de 6 dígitos.",
    signedIn: "Iniciaste sesión como %{email}, así que no necesitas código.",
    useAccount: "Usar mi cuenta",
  },
  code: { sent: "Lo enviamos a %{email}. Sirve por 10 minutos." },
  decline: {
    title: "Rechazar o pedir un cambio",
    reason: "Motivo (opcional)",
    placeholder: "¿Qué cambiarías?",
    hint: "Pueden leerlo %{name} y las demás personas que respondan. Aún podrás confirmar después.",
    submit: "Rechazar como %{name}",
  },
  receipt: {
    // The period of "a.m." or "p.m." also ends these messages.
    confirmed: { title: "Ya consta", message: "Confirmaste el %{date}, %{time}" },
    declined: {
      title: "Tu respuesta ya consta",
      message: "Lo rechazaste el %{date}, %{time}",
    },
    copySent: "Te estamos enviando una copia por correo.",
    reconsider: "¿Cambiaste de idea? Confírmalo",
  },
  recovery: {
    responded: {
      title: "¿Ya respondiste?",
      message: "Escribe el correo con el que respondiste y traeremos tu registro a este teléfono.",
    },
    paid: {
      title: "Ya pagué",
      message:
        "Escribe el correo con el que respondiste, para saber de quién es el pago. Si aún no has respondido, hazlo primero.",
    },
    submit: "Abrir mi registro",
  },
  deadLink: {
    title: "Este enlace ya no funciona",
    message:
      "Pídele uno nuevo a quien te lo envió. Si ya respondiste, tu registro está en tu correo.",
  },
};

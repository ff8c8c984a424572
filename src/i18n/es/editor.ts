import type { editor as english } from "../en/editor";

export const editor: typeof english = {
  conflictCopy:
    "Este borrador se cambió, finalizó o eliminó en otro lugar, así que tus cambios quedaron en un borrador aparte.",
  deletion: {
    action: "Eliminar borrador",
    title: "¿Eliminar este borrador?",
    message: "Su texto y sus archivos se borrarán para siempre.",
    done: "Borrador eliminado",
  },
  handles: {
    unsupportedCurrency: "%{provider} no acepta %{currency}, así que el monto no irá incluido.",
    venmo: {
      placeholder: "@usuario o enlace del perfil",
      invalid: "Escribe un usuario de Venmo (de 5 a 30 caracteres) o el enlace del perfil.",
    },
    paypal: {
      placeholder: "PayPal.Me o correo",
      invalid: "Escribe un nombre o enlace de PayPal.Me, o un correo de PayPal.",
    },
    mercadoPago: {
      placeholder: "Enlace, alias, CVU o CLABE",
      invalid: "Escribe un enlace de Mercado Pago, un alias, un CVU o una CLABE.",
    },
    zelle: {
      placeholder: "Correo o teléfono de EE. UU.",
      invalid: "Escribe el correo o el teléfono de EE. UU. registrado en Zelle.",
    },
  },
};

import type { editor as english } from "../en/editor";

export const editor: typeof english = {
  headers: { new: "Nuevo acuerdo", newShort: "Nuevo", draft: "Borrador", revision: "Modificar" },
  saveDraft: "Guardar",
  finalize: "Finalizar y compartir",
  aiDraft: "Borrador de IA: revísalo antes de compartir",
  offline: "No tienes conexión. Lo que escribas se guarda en este teléfono.",
  saved: "Borrador guardado",
  savedOffline: "Se guardó en este teléfono. Se sincronizará cuando tengas conexión.",
  nothingToSave: "Todavía no hay nada que guardar.",
  saveFailed: "No se pudo guardar el borrador. Libera espacio o conéctate e inténtalo de nuevo.",
  storageFailed:
    "Este teléfono no pudo guardar tus últimos cambios. Libera espacio antes de cerrar la app.",
  shareFailed: "Tu acuerdo está listo. Toca “Volver a compartir” para enviarlo.",
  conflictStoppedFinalize:
    "Este borrador cambió en otro lugar, así que no se compartió nada. Tus cambios quedaron en un borrador aparte: revísalo e inténtalo de nuevo.",
  notFound: {
    title: "Este borrador ya no existe",
    message: "Puede que se haya eliminado en otro dispositivo.",
    action: "Volver a los acuerdos",
  },
  errors: {
    tooLong: { one: "Sobra 1 carácter.", other: "Sobran %{count} caracteres." },
  },
  title: { label: "Título", placeholder: "¿De qué se trata?", required: "Agrega un título." },
  body: {
    label: "Lo acordado",
    placeholder: "Quién hace qué y para cuándo, con tus propias palabras.",
    required: "Escribe lo que acordaron.",
    writtenBy: {
      template: "Se actualiza al completar lo demás. Puedes editarlo.",
      author: "Este texto es tuyo, así que ya no se actualiza solo.",
    },
    restore: "Usar el texto de la plantilla",
    restoreTitle: "¿Reemplazar tu texto?",
    restoreMessage: "La plantilla volverá a escribir el acuerdo con los demás datos.",
    restoreConfirm: "Reemplazar",
  },
  people: {
    label: "Con",
    add: "Agregar persona",
    addAnother: "Agregar otra",
    edit: "Editar persona",
    editPerson: "Editar a %{name}",
    name: "Nombre",
    namePlaceholder: "Su nombre",
    nameRequired: "Escribe su nombre.",
    contact: "Correo o teléfono (opcional)",
    contactPlaceholder: "nombre@ejemplo.com",
    contactHint:
      "Si pones un correo, solo esa dirección podrá confirmar como esta persona. No le escribimos: tú envías el enlace.",
    bound: "Esta persona ya respondió, así que su correo no cambia.",
    recent: "Recientes",
    limit: "Un acuerdo puede tener hasta %{count} personas.",
  },
  amount: {
    label: "Monto",
    optionalLabel: "Monto (opcional)",
  },
  currency: {
    title: "Moneda",
    change: "Moneda: %{name}",
    search: "Busca por nombre o código",
    noMatchTitle: "No encontramos esa moneda",
    noMatchMessage: "Prueba con su código de tres letras, como EUR.",
  },
  payer: { label: "Quién paga", participants: "Me pagan", author: "Yo pago" },
  lender: { label: "Quién lo presta", participants: "Yo lo presto", author: "Me lo prestan" },
  split: {
    label: "División",
    title: "Dividir el monto",
    equal: "Partes iguales",
    custom: "Personalizada",
    includeMe: "Incluirme en la división",
    ownPart: "Tu parte es %{amount}",
    personLabel: "Parte de %{name}",
    hint: "Escribe una parte para cambiarla. El resto se divide en partes iguales.",
    incomplete: "Agrega el monto y las personas para ver cada parte.",
    over: "Las partes superan el monto por %{amount}.",
    invalid: "Una de las partes no es un monto válido.",
    reset: "Dividir en partes iguales",
  },
  dueDate: {
    label: "Fecha límite",
    none: "Ninguna",
    quick: "Fechas rápidas",
    tomorrow: "Mañana",
    nextWeek: "En una semana",
    endOfMonth: "Fin de mes",
    pick: "Elegir una fecha",
    remove: "Quitar la fecha límite",
    past: "Esta fecha ya pasó.",
  },
  paymentMethods: {
    label: "Formas de pago",
    none: "Ninguna",
    title: { participants: "Cómo pueden pagarte", author: "Cómo puedes pagarle" },
    intro: "Cada una será un botón de pago. Quien tenga el enlace podrá ver lo que escribas aquí.",
    visible: "Quien tenga el enlace podrá verlas.",
    needAmount: "Solo se incluyen si agregas un monto.",
    unsupported: "No se puede enviar %{currency} con %{names}.",
  },
  uploads: {
    waiting: {
      one: "Esperando a que se suba 1 archivo…",
      other: "Esperando a que se suban %{count} archivos…",
    },
    failed: {
      one: "Un archivo no se subió. Abre Fotos y PDF para reintentar o quitarlo.",
      other: "%{count} archivos no se subieron. Abre Fotos y PDF para reintentar o quitarlos.",
    },
  },
  outdatedText: {
    title: "¿El texto todavía coincide?",
    amount: "El texto aún menciona un monto anterior.",
    dueDate: "El texto aún menciona la fecha límite anterior.",
    people: "El texto no nombra a las mismas personas que tu lista.",
    payer: "Cambiaste los papeles después de escribir el texto. Revisa quién le paga a quién.",
    confirm: "Compartir de todos modos",
  },
  revision: {
    intro:
      "Solo tú ves estos cambios hasta que los compartas. Después, todos tendrán que confirmar de nuevo.",
    submit: "Compartir nueva versión",
    confirmTitle: "¿Compartir la versión %{version}?",
    confirm: "Compartir",
    resetsConfirmations:
      "Todos tendrán que confirmar de nuevo. Las versiones anteriores quedan en el registro.",
    replacesLink:
      "Al quitar a %{names} se reemplaza el enlace, así que tendrás que enviar el nuevo a los demás.",
    replacesNewer:
      "La versión %{version} se compartió después de que empezaste. Tu texto la reemplaza, sin sus cambios.",
    outdated:
      "La versión %{version} se compartió después de que empezaste. Tus cambios siguen aquí.",
    unsent: "Cambios aún sin compartir",
    seeVersion: "Ver la versión %{version}",
    unavailable: "Este acuerdo ya no se puede modificar. Puedes guardar este texto para uno nuevo.",
    keepAsDraft: "Guardar como borrador nuevo",
    kept: "Tus cambios quedaron en este teléfono. Toca Modificar para continuar.",
    discard: "Descartar cambios",
    discardTitle: "¿Descartar tus cambios?",
    discardMessage: "El acuerdo queda como está.",
    discardConfirm: "Descartar",
  },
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

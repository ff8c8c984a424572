import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  title: "No se pudo cargar",
  offlineTitle: "Sin conexión",
  codes: {
    offline: "No tienes conexión. Inténtalo de nuevo cuando te conectes.",
    timeout: "Está tardando demasiado. Inténtalo de nuevo.",
    unknown: "Algo salió mal. Inténtalo de nuevo.",

    session_invalid: "Tu sesión se cerró. Inicia sesión de nuevo para continuar.",
    forbidden: "No puedes hacer eso en este acuerdo.",
    not_found: "No lo encontramos. Puede que se haya eliminado.",
    link_not_found: "Este enlace ya no funciona. Pide uno nuevo a quien te lo envió.",
    validation_failed: "Hay datos por corregir. Revísalos e inténtalo de nuevo.",
    body_too_large: "Es demasiado texto. Acórtalo e inténtalo de nuevo.",
    request_timeout: "La conexión se detuvo durante el envío. Inténtalo de nuevo.",
    rate_limited: "Demasiados intentos por ahora. Espera un rato e inténtalo de nuevo.",
    internal: "Algo falló de nuestro lado. Inténtalo de nuevo.",

    code_invalid: "Ese código no es correcto. Revisa el correo e inténtalo de nuevo.",
    code_expired: "Ese código venció. Pide uno nuevo.",
    code_locked: "Demasiados intentos incorrectos. Pide un código nuevo.",
    code_cooldown: "Acabamos de enviar un código. Espera un minuto antes de pedir otro.",
    mail_unavailable: "No pudimos enviar el correo. Inténtalo de nuevo en un momento.",

    display_name_required: "Primero agrega tu nombre en Ajustes.",
    draft_conflict: "Este borrador cambió en otro dispositivo. Revísalo e inténtalo de nuevo.",
    draft_limit_reached: "Llegaste al límite de borradores. Elimina algunos para guardar más.",
    agreement_finalized: "Este acuerdo ya está finalizado. Usa Modificar para cambiarlo.",
    agreement_not_finalized: "Todavía es un borrador. Finalízalo primero.",
    agreement_cancelled: "Este acuerdo se canceló y ya no puede cambiar.",
    author_deleted: "Quien creó el acuerdo eliminó su cuenta, así que ya no puede cambiar.",
    version_conflict: "Hay una versión más reciente. Revísala e inténtalo de nuevo.",
    version_limit_reached: "Este acuerdo no admite más versiones. Crea uno nuevo.",
    revision_unchanged: "Aún no cambiaste nada. Edita algo primero.",
    payee_required: "Quien recibe el pago tiene que responder primero.",

    content_hash_mismatch:
      "Los términos cambiaron desde que los abriste. Léelos de nuevo antes de responder.",
    already_confirmed: "Ya confirmaste esta versión.",
    already_declined: "Ya rechazaste esta versión. Todavía puedes confirmarla.",
    author_cannot_respond:
      "Tú creaste este acuerdo, así que ya lo confirmaste. Envía el enlace a los demás.",
    slot_taken:
      "Alguien ya respondió con este nombre. Elige otro o pide a quien creó el acuerdo que lo libere.",
    slot_email_mismatch:
      "Este nombre está reservado para otro correo. Usa ese o pide a quien creó el acuerdo que lo corrija.",
    email_holds_other_slot:
      "Este correo corresponde a otro nombre del acuerdo. Elige ese nombre o usa otro correo.",
    slot_reset_unavailable:
      "Este nombre ya no se puede liberar. Usa Modificar para cambiar quién participa.",
    not_a_participant:
      "Este correo no ha respondido a este acuerdo. Confírmalo primero o prueba con otro correo.",

    payment_unavailable: "Por ahora no se pueden registrar pagos en este acuerdo.",
    payment_conflict: "Este pago cambió. Revísalo e inténtalo de nuevo.",
    payment_limit_reached: "Este acuerdo no admite más pagos.",
    payment_terms_locked: "La moneda y quién paga no pueden cambiar mientras haya pagos.",

    file_too_large: "Este archivo supera los 15 MB. Elige uno más pequeño.",
    file_type_unsupported: "Elige un PDF o una foto JPEG, PNG o WebP.",
    attachment_conflict: "No se pudo agregar este archivo. Quítalo y agrégalo de nuevo.",
    storage_limit_reached:
      "Tu cuenta ya no tiene espacio para archivos. Elimina los borradores que no necesites.",
    disk_full: "No podemos guardarlo en este momento. Inténtalo más tarde.",

    drafting_unavailable: "La redacción con IA no está disponible por ahora.",
    drafting_failed: "La IA no pudo redactar un borrador con este texto.",
  },
  amount: {
    empty: "Escribe el monto.",
    malformed: "Escribe un número, como 750 o 15.38.",
    negative: "El monto no puede ser negativo.",
    zero: "Escribe un monto mayor que cero.",
    decimalsNotAllowed: "%{currency} no usa decimales. Escribe un número entero.",
    tooManyDecimals: "Son demasiados decimales para %{currency}.",
    tooLarge: "El monto puede ser de un millón como máximo.",
  },
  fields: {
    required: "Completa este dato.",
    invalid: "Revisa este dato e inténtalo de nuevo.",
    too_long: "Es demasiado largo. Acórtalo.",
    too_many: "Son demasiados. Quita algunos.",
    duplicate: "Ya está en la lista.",
    email_invalid: "Escribe un correo como tu@ejemplo.com.",
    contact_invalid: "Escribe un correo o un número de teléfono.",
    contact_is_author: "Ese es tu correo. Escribe el de la otra persona.",
    handle_invalid: "No parece correcto. Revísalo en tu app de pagos.",
    participants_required: "Agrega al menos un participante",
    amount_zero: "Escribe un monto mayor que cero.",
    amount_negative: "El monto no puede ser negativo.",
    amount_too_large: "El monto puede ser de un millón como máximo.",
    amount_too_precise: "Son demasiados decimales para esta moneda.",
    allocations_exceed_amount: "Las partes suman más que el monto.",
    single_payee_required: "Si pagas tú, agrega a una sola persona.",
    attachment_not_uploaded: "Espera a que tus archivos terminen de subirse.",
  },
};

import type { errors as english } from "../en/errors";

export const errors: typeof english = {
  title: "No se pudo cargar",
  offlineTitle: "Sin conexión",
  codes: {
    offline: "No tienes conexión. Inténtalo de nuevo cuando te conectes.",
    timeout: "Está tardando demasiado. Inténtalo de nuevo.",
    unknown: "Algo salió mal. Inténtalo de nuevo.",
  },
  fields: {
    invalid: "Revisa este dato e inténtalo de nuevo.",
  },
};

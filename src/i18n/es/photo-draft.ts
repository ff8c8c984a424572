import type { photoDraft as english } from "../en/photo-draft";

export const photoDraft: typeof english = {
  title: "Desde una foto",
  intro: {
    title: "¿Ya lo acordaron por chat?",
    message: "Elige una captura y recibe un borrador para revisar. La foto no sale de tu teléfono.",
    sample: {
      request: "¿Me prestas $750?",
      offer: "Claro. ¿Me pagas el 1 de febrero?",
      acceptance: "Hecho, ¡gracias!",
    },
  },
  chooseScreenshot: "Elegir una captura",
  takePhoto: "Tomar una foto",
  addScreenshot: "Agregar una captura",
  recognizing: { title: "Leyendo el texto", message: "Esto se hace en tu teléfono." },
  noText: {
    title: "No se encontró texto",
    message: "Prueba con una foto más nítida o escribe lo que se dijo.",
  },
  recognitionFailed: {
    title: "No pudimos leer esta foto",
    message: "Prueba con otra o escribe lo que se dijo.",
  },
  typeInstead: "Escribir el texto",
  speakers: { me: "Yo", them: "Otra persona" },
  text: {
    instructions: "Corrige los errores, revisa quién dijo qué y quita lo que sea privado.",
    label: "Conversación",
    placeholder: "Escribe o pega lo que se dijo",
    hint: "Para redactar solo se envía este texto, nunca la foto.",
    required: "Primero agrega algo de texto.",
    tooLong: "Es demasiado largo. El máximo es de %{maxLength} caracteres.",
  },
  draft: "Redactar",
  useText: "Usar este texto tal cual",
  consent: {
    title: "¿Enviar este texto a la IA?",
    message:
      "Para redactar el borrador, Consta envía el texto, no la foto, a un servicio de IA que puede ser de otra empresa. Solo te lo preguntaremos una vez.",
    decline: "Ahora no",
    accept: "Enviar texto",
  },
  discard: {
    title: "¿Descartar este texto?",
    message: "Lo que escribiste aquí aún no está guardado.",
  },
};

import type { templates as english } from "../en/templates";

export const templates: typeof english = {
  label: "Plantillas",
  unnamedPerson: "la otra persona",
  anyAmount: "el monto acordado",
  due: "a más tardar el %{date}",
  ownPart: "Mi parte",
  list: "%{others} y %{last}",
  listBeforeI: "%{others} e %{last}",
  loan: {
    name: "Préstamo",
    titles: { participants: "Préstamo a %{names}", author: "Préstamo de %{names}" },
    participants: "Presto %{amount} a %{names}. El total se me devolverá%{due} sin intereses.",
    author: "Recibo %{amount} en préstamo de %{names}. Devolveré el total%{due} sin intereses.",
  },
  freelance: {
    name: "Trabajo freelance",
    subjectLabel: "El trabajo",
    subjectExample: "Logo para la panadería",
    subjectRequired: "Escribe cuál es el trabajo.",
    anySubject: "el que acordamos",
    participants:
      "Haré este trabajo para %{names}: %{subject}. A cambio, recibiré %{amount}%{due}.",
    author: "Contrato a %{names} para este trabajo: %{subject}. A cambio, pagaré %{amount}%{due}.",
  },
  sharedBill: {
    name: "Gasto compartido",
    subjectLabel: "El gasto",
    subjectExample: "Fin de semana en la cabaña",
    subjectRequired: "Escribe cuál es el gasto.",
    anySubject: "el que acordamos",
    participants:
      "Pagué %{amount} por este gasto compartido: %{subject}. Lo divido con %{names}, y cada quien me pagará su parte%{due}.",
    author:
      "Comparto este gasto con %{names}, que ya lo pagó: %{subject}. Le pagaré %{amount} por mi parte%{due}.",
  },
  borrowedItem: {
    name: "Objeto prestado",
    subjectLabel: "El objeto",
    subjectExample: "Cámara con dos lentes",
    subjectRequired: "Escribe cuál es el objeto.",
    anySubject: "el objeto del que hablamos",
    participants: "Presto esto a %{names}: %{subject}. Se me devolverá%{due} en el mismo estado.",
    author:
      "Recibo esto en préstamo de %{names}: %{subject}. Lo devolveré%{due} en el mismo estado.",
    charge: "El costo por usarlo es de %{amount}.",
  },
  sale: {
    name: "Venta",
    subjectLabel: "Qué se vende",
    subjectExample: "Bicicleta de montaña azul",
    subjectRequired: "Escribe qué se vende.",
    anySubject: "el objeto del que hablamos",
    participants:
      "Vendo esto a %{names}, tal como está: %{subject}. A cambio, recibiré %{amount}%{due}.",
    author: "Compro esto a %{names}, tal como está: %{subject}. A cambio, pagaré %{amount}%{due}.",
  },
};

import type { agreements as english } from "../en/agreements";

export const agreements: typeof english = {
  create: "Nuevo acuerdo",
  draftFromPhoto: "Desde una foto",
  scopes: { label: "Listas", mine: "Míos", shared: "Compartidos", drafts: "Borradores" },
  awaitingCount: {
    one: "Compartidos, %{count} espera tu respuesta",
    other: "Compartidos, %{count} esperan tu respuesta",
  },
  overview: {
    waitingOnOthers: "Falta respuesta",
    receivable: "Te deben",
    payable: "Debes",
    nextDue: "Próximo: %{title}",
    overdue: "Vencido: %{title}",
  },
  row: {
    untitled: "Borrador sin título",
    confirmations: "Confirmaciones: %{confirmed} de %{total}",
    delete: "Eliminar %{title}",
    notSynced: "Aún sin sincronizar",
    awaitsViewer: "Espera tu respuesta",
    claimed: "Pago informado, sin revisar",
    paid: "Pagado",
    overdue: "Venció el %{date}",
    dueToday: "Vence hoy",
    dueSoon: { one: "Vence mañana", other: "Vence en %{count} días" },
  },
  empty: {
    mine: {
      title: "Aún no hay acuerdos",
      message: "Escribe lo que acordaron y envía un enlace.",
    },
    shared: {
      title: "Aún no hay acuerdos compartidos",
      message: "Aquí verás los acuerdos que respondas con %{email}.",
    },
    drafts: {
      title: "No hay borradores",
      message: "Lo que empieces y aún no compartas te espera aquí.",
    },
    create: "Nuevo",
    showDrafts: { one: "Ver tu borrador", other: "Ver tus borradores" },
  },
  search: {
    title: "Buscar",
    placeholder: "Título, términos o personas",
    clear: "Borrar búsqueda",
    promptTitle: "Encuentra un acuerdo",
    promptMessage: "Busca entre tus acuerdos, tus borradores y los que te enviaron.",
    emptyTitle: "Sin resultados",
    emptyMessage: "Nada coincide con “%{query}”. Prueba con menos palabras o con otras.",
  },
};

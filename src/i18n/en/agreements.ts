export const agreements = {
  create: "New agreement",
  draftFromPhoto: "Draft from photo",
  scopes: { label: "Lists", mine: "Mine", shared: "Shared with me", drafts: "Drafts" },
  awaitingCount: {
    one: "Shared with me, %{count} awaits your response",
    other: "Shared with me, %{count} await your response",
  },
  overview: {
    waitingOnOthers: "Waiting on others",
    receivable: "Owed to you",
    payable: "You owe",
    nextDue: "Next due: %{title}",
    overdue: "Overdue: %{title}",
  },
  row: {
    untitled: "Untitled draft",
    confirmations: "%{confirmed} of %{total} confirmed",
    delete: "Delete %{title}",
    notSynced: "Not synced yet",
    awaitsViewer: "Waiting for your response",
    claimed: "Says paid, not reviewed yet",
    paid: "Paid",
    overdue: "Overdue since %{date}",
    dueToday: "Due today",
    dueSoon: { one: "Due tomorrow", other: "Due in %{count} days" },
  },
  empty: {
    mine: {
      title: "No agreements yet",
      message: "Write down what you agreed and send a link. It takes about a minute.",
    },
    shared: {
      title: "Nothing shared with you yet",
      message: "Agreements that you respond to with %{email} will show up here.",
    },
    drafts: {
      title: "No drafts",
      message: "What you start writing stays here until you share it.",
    },
    create: "New",
    showDrafts: { one: "See your draft", other: "See your drafts" },
  },
  search: {
    title: "Search",
    placeholder: "Title, terms or people",
    clear: "Clear search",
    promptTitle: "Find an agreement",
    promptMessage: "Search everything you wrote, drafted or were sent.",
    emptyTitle: "No results",
    emptyMessage: "Nothing matches “%{query}”. Try fewer or different words.",
  },
};

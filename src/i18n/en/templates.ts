// The terms are keyed by the side that pays. `%{due}` is empty or starts with a space.
export const templates = {
  label: "Templates",
  unnamedPerson: "the other person",
  anyAmount: "the agreed amount",
  due: "by %{date}",
  ownPart: "My own share",
  list: "%{others} and %{last}",
  listBeforeI: "%{others} and %{last}",
  loan: {
    name: "Loan",
    titles: { participants: "Loan to %{names}", author: "Loan from %{names}" },
    participants:
      "I lend %{names} %{amount}. They will pay me back in full%{due}, with no interest.",
    author: "I borrow %{amount} from %{names}. I will pay it back in full%{due}, with no interest.",
  },
  freelance: {
    name: "Freelance job",
    subjectLabel: "The job",
    subjectExample: "Logo for the bakery",
    subjectRequired: "Say what the job is.",
    anySubject: "the work we discussed",
    participants:
      "I will do this job for %{names}: %{subject}. They will pay me %{amount} for it%{due}.",
    author: "I hire %{names} for this job: %{subject}. I will pay them %{amount} for it%{due}.",
  },
  sharedBill: {
    name: "Shared bill",
    subjectLabel: "The expense",
    subjectExample: "Cabin weekend",
    subjectRequired: "Say what the expense is.",
    anySubject: "the bill we share",
    participants:
      "I paid %{amount} for this shared expense: %{subject}. I'm splitting it with %{names}, who will pay me their share%{due}.",
    author:
      "I share this expense with %{names}, who paid it: %{subject}. I will pay them %{amount} as my share%{due}.",
  },
  borrowedItem: {
    name: "Borrowed item",
    subjectLabel: "The item",
    subjectExample: "Camera with two lenses",
    subjectRequired: "Say what the item is.",
    anySubject: "the item we discussed",
    participants:
      "I lend this to %{names}: %{subject}. They will return it%{due} in the same condition.",
    author:
      "I borrow this from %{names}: %{subject}. I will return it%{due} in the same condition.",
    charge: "The charge for using it is %{amount}.",
  },
  sale: {
    name: "Sale",
    subjectLabel: "What's being sold",
    subjectExample: "Blue mountain bike",
    subjectRequired: "Say what's being sold.",
    anySubject: "the item we discussed",
    participants:
      "I sell this to %{names}, as it is: %{subject}. They will pay me %{amount} for it%{due}.",
    author:
      "I buy this from %{names}, as it is: %{subject}. I will pay them %{amount} for it%{due}.",
  },
};

pdf-label = Record of agreement
pdf-subtitle-confirmed = Version { $version } · Confirmed by everyone on { $time }
pdf-subtitle-open = Version { $version } · Finalized on { $time }
pdf-version-heading = { $heading } · Version { $version }

pdf-notice-cancelled = Cancelled by { $name } on { $time }.
pdf-notice-confirmed-and-cancelled = Confirmed by everyone on { $confirmedTime }; cancelled by { $name } on { $time }.
pdf-notice-last-confirmed = Version { $version } is the last one that everyone confirmed. It is printed in full after version { $currentVersion }, which not everyone has confirmed.
pdf-notice-removed = This copy ends at the last version that you were part of. The agreement was revised after that.
pdf-notice-author-deleted = { $name } has deleted their account, so this record can no longer change.

pdf-status-pending = Pending
pdf-status-confirmed = Confirmed
pdf-status-declined = Declined
pdf-status-cancelled = Cancelled
pdf-status-replaced = Replaced
pdf-status-finalized = Finalized
pdf-person-confirmed = Confirmed
pdf-person-declined = Declined

pdf-terms-heading = Terms
pdf-confirmed-terms-heading = What everyone confirmed
pdf-amount = Amount
pdf-due-date = Due
pdf-pays = { $payer } pays { $payee }.
pdf-group-pays = Each participant pays their share to { $payee }.

pdf-people-heading = People
pdf-author = { $name } (author)
pdf-verified-email = { $email } · verified
pdf-account-deleted = Account deleted
pdf-typed-name = Responded as { $name }
pdf-allocation = Share: { $amount }
pdf-decline-reason = Reason: { $reason }

pdf-attachments-heading = Photos and PDFs
pdf-attachments-note = The files are kept apart from this PDF. Each one is identified by its SHA-256 fingerprint.

pdf-payments-heading = Payments
pdf-payments-note = Payments are what people reported, not proof of payment. Consta never handles money.
pdf-payment-direction = From { $payer } to { $payee }
pdf-payment-reported = Reported on { $time }
pdf-payment-claimed = Says paid
pdf-payment-received = Received
pdf-payment-not-received = Not received
pdf-payment-voided = Voided
pdf-balance-outstanding = { $amount } to go
pdf-balance-settled = Nothing left to pay
pdf-balance-paid = { $paid } of { $total } received, under version { $version }
pdf-balance-overpaid = Overpaid by { $amount }

pdf-history-heading = Version history
pdf-history-version = Version { $version }
pdf-history-finalized = { $name } finalized on { $time }
pdf-history-confirmed = { $name } confirmed on { $time }
pdf-history-declined = { $name } declined on { $time }

pdf-proof-heading = Check this record
pdf-proof-fingerprint = Fingerprint of version { $version } (SHA-256)
pdf-proof-explanation = To check that this file is unchanged, and whether the agreement has changed since, upload it at:
pdf-proof-issued = Issued on { $time }. The signed record is attached inside this PDF, so it can be checked without Consta. Keep the original file: printing or editing it removes the proof.

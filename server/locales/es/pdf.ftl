pdf-label = Registro del acuerdo
pdf-subtitle-confirmed = Versión { $version } · Todos confirmaron el { $time }
pdf-subtitle-open = Versión { $version } · Finalizada el { $time }
pdf-version-heading = { $heading } · Versión { $version }

pdf-notice-cancelled = Cancelado por { $name } el { $time }.
pdf-notice-confirmed-and-cancelled = Confirmado por todos el { $confirmedTime }; cancelado por { $name } el { $time }.
pdf-notice-last-confirmed = La versión { $version } es la última que todos confirmaron. Aparece completa después de la versión { $currentVersion }, que no todos han confirmado.
pdf-notice-removed = Esta copia llega hasta la última versión en la que participaste. El acuerdo se modificó después.
pdf-notice-author-deleted = { $name } eliminó su cuenta, así que este registro ya no puede cambiar.

pdf-status-pending = Pendiente
pdf-status-confirmed = Confirmado
pdf-status-declined = Rechazado
pdf-status-cancelled = Cancelado
pdf-status-replaced = Reemplazado
pdf-status-finalized = Finalizó
pdf-person-confirmed = Confirmó
pdf-person-declined = Rechazó

pdf-terms-heading = Términos
pdf-confirmed-terms-heading = Lo que todos confirmaron
pdf-amount = Monto
pdf-due-date = Fecha límite
pdf-pays = { $payer } le paga a { $payee }.
pdf-group-pays = Cada participante le paga su parte a { $payee }.

pdf-people-heading = Personas
pdf-author = { $name } (creó el acuerdo)
pdf-verified-email = { $email } · verificado
pdf-account-deleted = Cuenta eliminada
pdf-typed-name = Respondió como { $name }
pdf-allocation = Su parte: { $amount }
pdf-decline-reason = Motivo: { $reason }

pdf-attachments-heading = Fotos y PDF
pdf-attachments-note = Los archivos se guardan aparte de este PDF. Cada uno se identifica por su huella SHA-256.

pdf-payments-heading = Pagos
pdf-payments-note = Los pagos son lo que cada persona informó, no un comprobante de pago. Consta nunca maneja dinero.
pdf-payment-direction = De { $payer } a { $payee }
pdf-payment-reported = Informado el { $time }
pdf-payment-claimed = Dice que pagó
pdf-payment-received = Recibido
pdf-payment-not-received = No recibido
pdf-payment-voided = Anulado
pdf-balance-outstanding = Falta: { $amount }
pdf-balance-settled = No queda nada por pagar
pdf-balance-paid = Recibido: { $paid } de { $total }, según la versión { $version }
pdf-balance-overpaid = Pagado de más: { $amount }

pdf-history-heading = Historial de versiones
pdf-history-version = Versión { $version }
pdf-history-finalized = { $name } finalizó el { $time }
pdf-history-confirmed = { $name } confirmó el { $time }
pdf-history-declined = { $name } rechazó el { $time }

pdf-proof-heading = Verifica este registro
pdf-proof-fingerprint = Huella de la versión { $version } (SHA-256)
pdf-proof-explanation = Para comprobar que este archivo no se alteró, y si el acuerdo cambió después, súbelo en:
pdf-proof-issued = Emitido el { $time }. El registro firmado va adjunto dentro de este PDF, así que se puede verificar sin Consta. Guarda el archivo original: al imprimirlo o editarlo se pierde la prueba.

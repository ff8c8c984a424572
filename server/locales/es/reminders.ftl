reminders-title = Recordatorios de pago
reminders-on-title = Los recordatorios están activados
reminders-on-text = Cuando tienes algo por pagar, te escribimos tres días antes de que venza y ese mismo día.
reminders-turn-off = Desactivar recordatorios
reminders-off-title = Los recordatorios están desactivados
reminders-off-text = Ya no te recordaremos las fechas de pago. Seguirás recibiendo las copias de tus registros y los avisos de cambios.
reminders-turn-on = Volver a activarlos

reminders-title = Due-date reminders
reminders-on-title = Reminders are on
reminders-on-text = When you have something to pay, we email you three days before it’s due and on the day.
reminders-turn-off = Stop reminders
reminders-off-title = Reminders are off
reminders-off-text = We won’t remind you of due dates. You’ll still get copies of your records and news of changes to them.
reminders-turn-on = Turn reminders back on

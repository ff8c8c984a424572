record-disclaimer = A record of agreement, not legal advice.
status-invited = Invited

format-timestamp = { $date } at { $time }
format-am = AM
format-pm = PM

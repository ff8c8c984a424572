format-timestamp = { $date } at { $time }
format-am = AM
format-pm = PM

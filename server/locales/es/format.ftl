format-timestamp = { $date }, { $time }
format-am = a.m.
format-pm = p.m.

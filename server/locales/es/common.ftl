record-disclaimer = Un registro de lo acordado, no asesoría legal.
status-invited = Sin respuesta

format-timestamp = { $date }, { $time }
format-am = a.m.
format-pm = p.m.

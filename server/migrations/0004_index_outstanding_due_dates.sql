-- Reminders also go to a payer who confirmed before the others did, whom `payable_minor` leaves out.
DROP INDEX listings_by_due_date;
CREATE INDEX listings_by_due_date ON listings (summary ->> 'dueDate')
WHERE summary ->> 'dueDate' IS NOT NULL AND summary ->> 'outstandingMinor' > 0;

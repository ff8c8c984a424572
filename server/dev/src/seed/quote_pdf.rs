const PAGE_CONTENT: &str = "BT /F1 22 Tf 72 700 Td (Hillside Garage) Tj /F1 13 Tf 22 TL \
    0 -40 Td (Clutch kit: $430.00) Tj (Labor: $320.00) ' (Total: $750.00) ' ET";

/// A one-page PDF, as a sample attachment.
pub fn build_quote_pdf() -> String {
    let objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R \
         /Resources << /Font << /F1 5 0 R >> >> >>",
        &format!(
            "<< /Length {} >>\nstream\n{PAGE_CONTENT}\nendstream",
            PAGE_CONTENT.len()
        ),
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ];
    let entry_count = objects.len() + 1;
    let mut pdf = "%PDF-1.4\n".to_owned();
    let mut xref_table = format!("xref\n0 {entry_count}\n0000000000 65535 f \n");
    for (object, number) in objects.iter().zip(1..) {
        xref_table += &format!("{:010} 00000 n \n", pdf.len());
        pdf += &format!("{number} 0 obj\n{object}\nendobj\n");
    }
    let trailer = format!("trailer\n<< /Size {entry_count} /Root 1 0 R >>");
    format!(
        "{pdf}{xref_table}{trailer}\nstartxref\n{}\n%%EOF\n",
        pdf.len()
    )
}

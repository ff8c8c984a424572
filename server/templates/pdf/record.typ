// The record PDF. `src/exports/pdf/document.rs` defines the input. Its strings are only ever
// placed as text and never evaluated, so that users' text cannot be markup.
#let data = json(sys.inputs.document)

#let ink = rgb("#191B20")
#let muted = rgb("#62646B")
#let primary = rgb("#1D3461")
#let primary-soft = rgb("#E5EBF7")
#let paper = rgb("#F7F5F0")
#let hairline = 0.6pt + rgb("#DEDCD7")
#let tones = (
  neutral: (muted, rgb("#EDEAE2")),
  pending: (rgb("#8A5200"), rgb("#FCF0D6")),
  confirmed: (rgb("#116B45"), rgb("#E0F3E8")),
  declined: (rgb("#B3261E"), rgb("#FCE8E5")),
)

// Fonts are read from disk as they are needed, so the large ones come late.
#let text-fonts = (
  "Inter", "Noto Sans", "Noto Sans Arabic", "Noto Sans Hebrew", "Noto Sans Devanagari",
  "Noto Color Emoji", "Noto Sans CJK SC", "DejaVu Sans",
)

// Measuring is slow, and 20 letters of the common alphabets fit every container.
#let wide-character = regex("[^\u{0}-\u{7FF}]")
#let may-overflow(word) = word.codepoints().len() > 20 or word.contains(wide-character)

// Cuts `word` into pieces that fit `width`. They are few, because each break opportunity starts
// another search for a fallback font.
#let break-word(word, width) = {
  if not may-overflow(word) { return word }
  if word.contains("\u{200B}") {
    return word.split("\u{200B}").map(piece => break-word(piece, width)).join("\u{200B}")
  }
  // Joiners can make one grapheme cluster of any length.
  let units = word.clusters().map(cluster => if cluster.len() > 64 { cluster.codepoints() } else { cluster }).flatten()
  // The time to measure grows with the square of the length.
  let sample = units.slice(0, calc.min(units.len(), 200))
  let line-count = calc.max(1, measure(sample.join()).width / width)
  let piece-length = calc.max(1, calc.floor(sample.len() / line-count))
  if piece-length == units.len() { return word }
  units
    .chunks(piece-length)
    .map(piece => break-word(piece.join(), width))
    .join("\u{200B}")
}

// A paragraph in which a word that is wider than its container breaks instead of leaving the page.
#let wrap(string) = {
  let words = string.split(" ")
  if not words.any(may-overflow) { return par(string) }
  layout(container => par(words.map(word => break-word(word, container.width)).join(" ")))
}

#let caption(body) = text(size: 8.5pt, fill: muted, body)
#let code(string, size: 8pt) = text(font: "DejaVu Sans Mono", size: size, string)
#let card(body, fill: paper, breakable: true) = block(
  width: 100%, fill: fill, radius: 10pt, inset: 14pt, breakable: breakable, body,
)

#let chip(status) = {
  let (color, fill) = tones.at(status.tone)
  box(fill: fill, radius: 8pt, inset: (x: 7pt, y: 4.5pt), {
    box(circle(radius: 1.9pt, fill: color), baseline: -1pt)
    h(4pt)
    text(size: 8pt, weight: 600, fill: color, status.label)
  })
}

#let mark = box(fill: primary, radius: 5.5pt, image(width: 22pt, alt: "Consta", bytes(
  "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 100 100' fill='none' stroke-width='8'
    stroke-linecap='round' stroke-linejoin='round'>
    <path d='M65.5 27.9A27 27 0 1 0 74.1 62.3' stroke='#FFFFFF'/>
    <path d='M39.5 49.5l10.5 10.5 25-24' stroke='#74DBA8'/></svg>",
)))

#let terms(section) = card({
  if section.title != none { block(below: 10pt, text(size: 12pt, weight: 700, wrap(section.title))) }
  for line in section.lines {
    set text(size: 10.5pt, dir: if line.is_right_to_left { rtl } else { ltr })
    set par(leading: 0.75em)
    block(width: 100%, spacing: 0.75em, if line.text == "" { v(0.2em) } else { wrap(line.text) })
  }
  if section.facts.len() > 0 {
    block(breakable: false, above: 13pt, width: 100%, stroke: (top: hairline), inset: (top: 12pt), {
      grid(columns: (1fr, 1fr), gutter: 12pt, ..section.facts.map(fact => {
        caption(wrap(fact.label))
        text(size: 15pt, weight: 700, wrap(fact.value))
      }))
      if section.notes.len() > 0 { v(5pt) }
      for note in section.notes { text(size: 9pt, fill: muted, wrap(note)) }
    })
  }
})

#let row(item) = grid(
  columns: (1fr, 165pt), column-gutter: 12pt,
  {
    text(weight: 600, wrap(item.title))
    for detail in item.details { caption(wrap(detail)) }
    if item.hash != none { par(text(fill: muted, code(item.hash, size: 7.5pt))) }
  },
  align(right, {
    if item.chip != none { block(above: 0pt, below: 4pt, inset: (top: -3pt), chip(item.chip)) }
    if item.aside != none { caption(wrap(item.aside)) }
  }),
)

#let rows(section) = {
  for (index, item) in section.rows.enumerate() {
    // A row stays on one page unless it might not fit on one.
    let is-long = item.details.map(str.len).sum(default: 0) > 600
    block(
      breakable: is-long, width: 100%, spacing: 0pt, inset: (y: 9pt),
      stroke: (top: if index > 0 { hairline }), row(item),
    )
  }
  if section.note != none { block(above: 3pt, caption(wrap(section.note))) }
}

#let proof(section) = card(fill: primary-soft, breakable: false, {
  set par(spacing: 9pt)
  caption(par(section.fingerprint.label))
  par(text(fill: primary, code(section.fingerprint.value, size: 10pt)))
  text(size: 9pt, par(section.explanation))
  text(size: 9pt, weight: 600, fill: primary, par(link(section.url)))
  caption(par(section.issue_note))
})

#set document(title: data.title, author: "Consta")
#set text(font: text-fonts, size: 10pt, fill: ink, lang: data.language, hyphenate: false, overhang: false)
// Contextual alternates would turn "->" and "2x3" into other symbols than people typed.
#set text(features: (calt: 0))
#set block(spacing: 6pt)
#set par(leading: 0.55em, spacing: 6pt)
#set page(
  paper: "us-letter", margin: (x: 56pt, top: 48pt, bottom: 64pt),
  footer: context caption[#data.footer #h(1fr) #counter(page).display("1 / 1", both: true)],
)
#show heading: it => block(sticky: true, above: 20pt, below: 7pt, text(
  size: 8pt, weight: 700, tracking: 0.9pt, fill: muted, upper(it.body),
))

#for file in sys.inputs.files {
  pdf.attach(file.name, file.content, mime-type: file.content_type, relationship: "data")
}

#grid(
  columns: (auto, 1fr, auto), column-gutter: 7pt, align: horizon,
  mark, text(size: 13pt, weight: 700)[Consta], caption(data.label),
)
#block(above: 24pt, below: 12pt, text(size: 22pt, weight: 700, wrap(data.title)))
#grid(
  columns: (auto, 1fr), column-gutter: 8pt, align: horizon,
  chip(data.status), text(size: 9pt, fill: muted, wrap(data.subtitle)),
)
#if data.notices.len() > 0 {
  block(above: 14pt, card(fill: primary-soft, for notice in data.notices {
    block(spacing: 11pt, text(fill: primary, weight: 600, wrap(notice)))
  }))
}

#for section in data.sections {
  heading(section.heading)
  (terms: terms, list: rows, proof: proof).at(section.content.kind)(section.content)
}

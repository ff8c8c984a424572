/// The expected status for each viewer, in the order of `VIEWERS`:
/// author, bound participant, removed participant, receipt holder, link holder, other user, anonymous.
///
/// No viewer has requested a verification code, so the steps that need one refuse them all.
const TABLE: &str = include_str!("table.txt");

pub struct Row {
    pub method: &'static str,
    pub path: &'static str,
    pub expected_statuses: [u16; 7],
}

pub fn parse_rows() -> impl Iterator<Item = Row> {
    TABLE.lines().filter_map(|line| {
        let mut words = line.split_whitespace();
        let (method, path) = (words.next()?, words.next()?);
        let statuses: Vec<u16> = words.map(|word| word.parse().unwrap()).collect();
        Some(Row {
            method,
            path,
            expected_statuses: statuses.try_into().unwrap(),
        })
    })
}

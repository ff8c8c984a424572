use chrono::{DateTime, SubsecRound, Utc};

/// The source of every recorded time.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to milliseconds, the precision that JavaScript clients can represent.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(3)
    }
}

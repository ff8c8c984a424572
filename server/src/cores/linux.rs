use std::io;
use std::sync::LazyLock;
use std::thread::available_parallelism;
use std::time::Duration;

use rustix::process::{getpid, getpriority_process};
use rustix::thread::{CpuSet, gettid, sched_getaffinity, sched_getcpu, sched_setaffinity};

const BACKGROUND_NICENESS: i32 = 5;
/// The shortest that Linux allows. With the default, a request waits about 3 ms behind a hash.
const BACKGROUND_TIME_SLICE: Duration = Duration::from_micros(100);

/// Read before the first thread is pinned.
static PROCESS_CORES: LazyLock<CpuSet> =
    LazyLock::new(|| sched_getaffinity(Some(getpid())).unwrap_or_default());

/// Returns the cores that the process may use. Under a CPU quota it returns none, because the
/// process then shares a larger set of cores with others, and the scheduler knows which are free.
pub fn list_dedicated_cores() -> Vec<usize> {
    let cores: Vec<usize> = (0..CpuSet::MAX_CPU)
        .filter(|core| PROCESS_CORES.is_set(*core))
        .collect();
    let has_quota = available_parallelism().map_or(true, |count| count.get() < cores.len());
    if has_quota { Vec::new() } else { cores }
}

pub fn get_current_core() -> usize {
    sched_getcpu()
}

pub fn pin_thread(core: usize) {
    LazyLock::force(&PROCESS_CORES);
    let mut cores = CpuSet::new();
    cores.set(core);
    set_thread_cores(&cores);
}

pub fn unpin_thread() {
    set_thread_cores(&PROCESS_CORES);
}

/// Lets this thread run on any core and yield to requests, which cannot move to another core.
pub fn move_to_background() {
    unpin_thread();
    set_thread_scheduling(
        libc::SCHED_OTHER,
        BACKGROUND_NICENESS,
        Some(BACKGROUND_TIME_SLICE),
    );
}

/// Keeps this thread from interrupting the one that wakes it. SQLx sends several messages for each
/// statement, and this thread then reads them all in one turn.
pub fn disable_wakeup_preemption() {
    set_thread_scheduling(libc::SCHED_BATCH, i32::MIN, None);
}

/// Never lowers the thread's niceness, which needs a privilege. Linux ignores `time_slice` before 6.12.
#[expect(
    unsafe_code,
    reason = "no safe wrapper of sched_setattr sets the time slice"
)]
fn set_thread_scheduling(policy: i32, min_niceness: i32, time_slice: Option<Duration>) {
    let attributes = libc::sched_attr {
        size: size_of::<libc::sched_attr>() as u32,
        sched_policy: policy as u32,
        sched_flags: 0,
        sched_nice: getpriority_process(Some(gettid()))
            .unwrap_or(0)
            .max(min_niceness),
        sched_priority: 0,
        sched_runtime: time_slice.unwrap_or_default().as_nanos() as u64,
        sched_deadline: 0,
        sched_period: 0,
    };
    let (this_thread, no_flags) = (0, 0);
    // SAFETY: the kernel only reads `attributes`, which outlives the call and states its own size.
    let result = unsafe {
        libc::syscall(
            libc::SYS_sched_setattr,
            this_thread,
            &raw const attributes,
            no_flags,
        )
    };
    if result != 0 {
        tracing::debug!(error = %io::Error::last_os_error(), "sched_setattr failed");
    }
}

fn set_thread_cores(cores: &CpuSet) {
    if let Err(error) = sched_setaffinity(None, cores) {
        tracing::warn!(%error, "failed to set the thread's CPU affinity");
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::cores::run_pinned;

    fn count_thread_cores() -> u32 {
        sched_getaffinity(None).unwrap().count()
    }

    #[tokio::test]
    async fn thread_started_by_a_pinned_task_stays_on_one_core() {
        let thread = run_pinned(Some(get_current_core()), async {
            std::thread::spawn(count_thread_cores)
        })
        .await;

        assert_eq!(thread.join().unwrap(), 1);
    }

    #[test]
    fn background_thread_has_a_lower_priority() {
        let thread = std::thread::spawn(|| {
            move_to_background();
            getpriority_process(Some(gettid())).unwrap()
        });

        assert!(thread.join().unwrap() >= BACKGROUND_NICENESS);
    }

    #[tokio::test]
    async fn thread_has_all_its_cores_again_after_a_pinned_task() {
        let core_count = count_thread_cores();

        run_pinned(Some(get_current_core()), async {}).await;

        assert_eq!(count_thread_cores(), core_count);
    }
}

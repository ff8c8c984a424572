use std::sync::LazyLock;
use std::thread::available_parallelism;

use rustix::process::{getpid, setpriority_process};
use rustix::thread::{CpuSet, gettid, sched_getaffinity, sched_getcpu, sched_setaffinity};

const BACKGROUND_NICENESS: i32 = 5;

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
    // This fails where the process already has a lower priority, which serves as well.
    let _ = setpriority_process(Some(gettid()), BACKGROUND_NICENESS);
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

    #[tokio::test]
    async fn thread_has_all_its_cores_again_after_a_pinned_task() {
        let core_count = count_thread_cores();

        run_pinned(Some(get_current_core()), async {}).await;

        assert_eq!(count_thread_cores(), core_count);
    }
}

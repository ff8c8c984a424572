//! Keeps each thread on one core with the SQLite connections that it uses.
//!
//! SQLx runs every connection on a thread of its own, so each statement wakes two threads. Waking
//! one on another core costs more than most statements do. A new thread inherits the cores of the
//! thread that starts it, so a connection is pinned by opening it from a pinned thread.

#[cfg_attr(target_os = "linux", path = "linux.rs")]
#[cfg_attr(not(target_os = "linux"), path = "unsupported.rs")]
mod system;

pub use system::{
    disable_wakeup_preemption, get_current_core, list_dedicated_cores, move_to_background,
    pin_thread,
};

/// Runs `task` with this thread pinned to `core`, which pins the threads that `task` starts.
pub async fn run_pinned<T>(core: Option<usize>, task: impl Future<Output = T>) -> T {
    let Some(core) = core else {
        return task.await;
    };
    pin_thread(core);
    let result = task.await;
    system::unpin_thread();
    result
}

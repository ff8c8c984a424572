//! Systems without CPU affinity, such as a developer's Mac, leave every thread to the scheduler.

pub fn list_dedicated_cores() -> Vec<usize> {
    Vec::new()
}

pub fn get_current_core() -> usize {
    0
}

pub fn pin_thread(_core: usize) {}

pub fn unpin_thread() {}

pub fn move_to_background() {}

pub fn disable_wakeup_preemption() {}

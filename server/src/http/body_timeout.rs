//! Ends requests whose body stalls or arrives below 1 kB/s. Actix times only the request head.

use std::cell::Cell;
use std::io;
use std::rc::Rc;
use std::time::Duration;

use actix_web::HttpMessage;
use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::error::PayloadError;
use actix_web::middleware::Next;
use actix_web::web::Bytes;
use futures_util::{Stream, StreamExt, stream};
use tokio::time::{Instant, timeout};

use super::get_state;
use crate::error::{Error, ErrorCode};

/// Each received byte extends the timeout by this much, so a client must average 1 kB/s.
const EXTENSION_PER_BYTE: Duration = Duration::from_millis(1);

pub async fn enforce_body_timeout(
    mut request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    // No handler reads the body of a safe method, except the WebSocket, which has its own timeouts.
    if request.method().is_safe() {
        return Ok(next.call(request).await?.map_into_left_body());
    }
    let has_timed_out = Rc::new(Cell::new(false));
    let max_wait = get_state(request.request()).config.request_body_timeout;
    let payload = limit_wait(request.take_payload(), max_wait, has_timed_out.clone());
    request.set_payload(Payload::Stream {
        payload: payload.fuse().boxed_local(),
    });

    let response = next.call(request).await?;
    if has_timed_out.get() {
        let error = Error::from(ErrorCode::RequestTimeout);
        return Ok(response.error_response(error).map_into_right_body());
    }
    Ok(response.map_into_left_body())
}

fn limit_wait(
    payload: impl Stream<Item = Result<Bytes, PayloadError>> + Unpin,
    max_wait: Duration,
    has_timed_out: Rc<Cell<bool>>,
) -> impl Stream<Item = Result<Bytes, PayloadError>> {
    stream::try_unfold((payload, max_wait), move |(mut payload, allowed_wait)| {
        let has_timed_out = has_timed_out.clone();
        async move {
            let start_time = Instant::now();
            let Ok(item) = timeout(allowed_wait, payload.next()).await else {
                has_timed_out.set(true);
                return Err(PayloadError::Io(io::ErrorKind::TimedOut.into()));
            };
            Ok(item.transpose()?.map(|chunk| {
                let allowed_wait =
                    compute_allowed_wait(allowed_wait, start_time.elapsed(), chunk.len());
                (chunk, (payload, allowed_wait.min(max_wait)))
            }))
        }
    })
}

fn compute_allowed_wait(previous: Duration, elapsed: Duration, byte_count: usize) -> Duration {
    previous.saturating_sub(elapsed) + EXTENSION_PER_BYTE.mul_f64(byte_count as f64)
}

#[cfg(test)]
mod tests {
    use super::*;

    const ALLOWED_WAIT: Duration = Duration::from_secs(30);
    const ONE_SECOND: Duration = Duration::from_secs(1);

    #[test]
    fn allowed_wait_decreases_below_the_minimum_rate() {
        assert!(compute_allowed_wait(ALLOWED_WAIT, ONE_SECOND, 999) < ALLOWED_WAIT);
    }

    #[test]
    fn allowed_wait_is_constant_at_the_minimum_rate() {
        assert_eq!(
            compute_allowed_wait(ALLOWED_WAIT, ONE_SECOND, 1000),
            ALLOWED_WAIT
        );
    }
}

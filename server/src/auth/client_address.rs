use std::fmt;
use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv4Addr, Ipv6Addr};

use actix_web::dev::Payload;
use actix_web::http::header::{HeaderMap, X_FORWARDED_FOR};
use actix_web::{FromRequest, HttpRequest};

use crate::error::{Error, Result};
use crate::http::get_state;

/// The key of per-client limits: an IPv4 address, or the /64 prefix that one IPv6 subscriber holds.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl From<IpAddr> for ClientAddress {
    fn from(address: IpAddr) -> Self {
        Self(match address.to_canonical() {
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
            address => address,
        })
    }
}

impl fmt::Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl FromRequest for ClientAddress {
    type Error = Error;
    type Future = Ready<Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let peer = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip());
        let trusted_proxies = &get_state(request).config.trusted_proxies;
        ready(Ok(
            resolve_client(peer, request.headers(), trusted_proxies).into()
        ))
    }
}

/// Follows `X-Forwarded-For` from its end, because a client controls everything before the entry
/// that the outermost trusted proxy appended.
fn resolve_client(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpAddr]) -> IpAddr {
    let mut forwarded_addresses = headers
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev()
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse().ok());
    let mut client = peer;
    while trusted_proxies.contains(&client.to_canonical())
        && let Some(address) = forwarded_addresses.next()
    {
        client = address;
    }
    client
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert(X_FORWARDED_FOR, forwarded_for.parse().unwrap());
        let trusted_proxies = ["127.0.0.1".parse().unwrap()];
        let client = resolve_client(peer.parse().unwrap(), &headers, &trusted_proxies);
        ClientAddress::from(client).to_string()
    }

    #[test]
    fn header_from_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_behind_proxy("192.0.2.1", "192.0.2.2"), "192.0.2.1");
    }

    #[test]
    fn entries_before_the_one_from_the_proxy_are_ignored() {
        assert_eq!(
            resolve_behind_proxy("127.0.0.1", "192.0.2.9, 192.0.2.2"),
            "192.0.2.2"
        );
    }

    #[test]
    fn malformed_entry_resolves_to_the_proxy() {
        assert_eq!(
            resolve_behind_proxy("127.0.0.1", "192.0.2.9, unknown"),
            "127.0.0.1"
        );
    }

    #[test]
    fn ipv6_client_is_identified_by_its_prefix() {
        assert_eq!(
            resolve_behind_proxy("127.0.0.1", "2001:db8:0:1::7"),
            "2001:db8:0:1::"
        );
    }
}

//! A receipt token is `<slot key>.<HMAC of the key and the binding number>`, and is never stored.

use uuid::Uuid;

use crate::agreements::Slot;
use crate::state::AppState;

const PURPOSE: &str = "receipt";

pub fn parse_slot_key(receipt_token: &str) -> Option<Uuid> {
    receipt_token.split_once('.')?.0.parse().ok()
}

impl Slot {
    pub fn build_receipt_token(&self, state: &AppState) -> String {
        let signature = state.keys.sign_token(PURPOSE, &self.build_signed_message());
        format!("{}.{signature}", self.key.simple())
    }

    pub fn build_receipt_url(&self, state: &AppState) -> String {
        state
            .config
            .build_url(&format!("/r/{}", self.build_receipt_token(state)))
    }

    pub(super) fn accepts_receipt_token(&self, state: &AppState, receipt_token: &str) -> bool {
        let Some((_, signature)) = receipt_token.split_once('.') else {
            return false;
        };
        self.party_id().is_some()
            && state
                .keys
                .verify_token(PURPOSE, &self.build_signed_message(), signature)
    }

    fn build_signed_message(&self) -> Vec<u8> {
        [
            self.key.as_bytes().as_slice(),
            &self.binding_number.to_be_bytes(),
        ]
        .concat()
    }
}

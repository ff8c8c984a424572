/// The expected status for each viewer, in the order of `VIEWERS`:
/// author, bound participant, removed participant, receipt holder, link holder, other user, nobody.
///
/// No viewer has requested a verification code, so the steps that need one refuse them all.
const TABLE: &str = "
GET    /agreements/{id}                                            200 200 200 200 401 404 401
PUT    /agreements/{id}                                            409 403 403 401 401 404 401
DELETE /agreements/{id}                                            409 403 403 401 401 404 401
POST   /agreements/{id}/finalize                                   200 403 403 403 401 404 401
POST   /agreements/{id}/revise                                     200 403 403 403 401 404 401
POST   /agreements/{id}/cancel                                     200 403 403 403 401 404 401
POST   /agreements/{id}/rotate-share-token                         200 403 403 403 401 404 401
PATCH  /agreements/{id}/participants/{participantId}               409 403 403 403 401 404 401
POST   /agreements/{id}/participants/{participantId}/reset         200 403 403 403 401 404 401
GET    /agreements/{id}/versions/{version}                         200 200 404 200 401 404 401
GET    /agreements/{id}/events                                     200 200 200 200 401 404 401
POST   /agreements/{id}/mark-paid                                  200 403 409 403 401 404 401
PUT    /agreements/{id}/payments/{paymentId}                       200 200 403 200 401 404 401
POST   /agreements/{id}/payments/{paymentId}/review                200 403 403 403 401 404 401
POST   /agreements/{id}/attachments                                200 403 403 403 401 404 401
GET    /agreements/{id}/attachments/{attachmentId}                 200 200 404 200 401 404 401
GET    /agreements/{id}/record.pdf                                 200 200 200 200 401 404 401
GET    /agreements/{id}/record.zip                                 200 200 200 200 401 404 401

GET    /links/{shareToken}                                         200 200 404 200 200 404 404
POST   /links/{shareToken}/views                                   204 204 404 401 401 404 401
POST   /links/{shareToken}/code                                    204 204 404 204 204 404 404
POST   /links/{shareToken}/response                                403 200 404 422 422 404 422
POST   /links/{shareToken}/receipt                                 422 422 404 422 422 404 404
GET    /links/{shareToken}/attachments/{attachmentId}              200 200 404 200 200 404 404

GET    /receipts/{receiptToken}/attachments/{attachmentId}         404 200 404 200 404 404 404
GET    /receipts/{receiptToken}/record.pdf                         404 200 200 200 404 404 404
GET    /receipts/{receiptToken}/record.zip                         404 200 200 200 404 404 404

GET    /agreements                                                 200 200 200 401 401 200 401
GET    /overview                                                   200 200 200 401 401 200 401
GET    /people                                                     200 200 200 401 401 200 401
GET    /activity                                                   200 200 200 401 401 200 401
POST   /ai/draft                                                   200 200 200 401 401 200 401
GET    /me                                                         200 200 200 401 401 200 401
PATCH  /me                                                         200 200 200 401 401 200 401
DELETE /me                                                         204 204 204 401 401 204 401
GET    /me/export                                                  200 200 200 401 401 200 401
POST   /auth/sign-out                                              204 204 204 401 401 204 401

POST   /auth/code                                                  204 204 204 204 204 204 204
POST   /auth/verify                                                422 422 422 422 422 422 422
GET    /live                                                       422 422 422 422 422 422 422
GET    /health                                                     200 200 200 200 200 200 200
GET    /.well-known/consta-signing-key.pem                         200 200 200 200 200 200 200

GET    /a/{shareToken}                                             200 200 404 200 200 404 404
POST   /a/{shareToken}                                             409 409 404 409 409 404 404
GET    /a/{shareToken}/code                                        200 200 404 200 200 404 404
POST   /a/{shareToken}/code                                        422 422 404 422 422 404 404
GET    /a/{shareToken}/{destination:receipt|payment}               200 200 404 200 200 404 404
POST   /a/{shareToken}/{destination:receipt|payment}               303 303 404 303 303 404 404
GET    /a/{shareToken}/{destination:receipt|payment}/code          303 303 404 303 303 404 404
POST   /a/{shareToken}/{destination:receipt|payment}/code          422 422 422 422 422 422 422
POST   /a/{shareToken}/forget                                      303 303 404 303 303 404 404

GET    /r/{receiptToken}                                           404 200 200 200 404 404 404
POST   /r/{receiptToken}                                           404 403 403 403 404 404 404
GET    /r/{receiptToken}/payment                                   404 200 200 200 404 404 404
POST   /r/{receiptToken}/payment                                   404 303 409 303 404 404 404
GET    /r/{receiptToken}/versions/{version}                        404 200 404 200 404 404 404
GET    /r/{receiptToken}/due-date.ics                              404 200 404 200 404 404 404

GET    /                                                           200 200 200 200 200 200 200
GET    /privacy                                                    200 200 200 200 200 200 200
GET    /verify-record                                              200 200 200 200 200 200 200
GET    /account/delete                                             200 200 200 200 200 200 200
POST   /account/delete                                             303 303 303 303 303 303 303
GET    /account/delete/code                                        303 303 303 303 303 303 303
POST   /account/delete/code                                        422 422 422 422 422 422 422
GET    /account/deleted                                            200 200 200 200 200 200 200
GET    /reminders/{token}                                          404 404 404 404 404 404 404
POST   /reminders/{token}                                          404 404 404 404 404 404 404
POST   /reminders/{token}/enable                                   404 404 404 404 404 404 404
GET    /.well-known/apple-app-site-association                     404 404 404 404 404 404 404
GET    /.well-known/assetlinks.json                                404 404 404 404 404 404 404
";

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

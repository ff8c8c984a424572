use crate::harness::*;

#[actix_web::test]
async fn replaced_link_is_not_found() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;

    agreement.rotate_share_token().await;

    app.anonymous
        .get(&agreement.build_link_path(""))
        .await
        .expect_problem(404, "link_not_found");
}

#[actix_web::test]
async fn repeated_link_replacement_keeps_the_new_link() {
    let app = TestApp::start().await;
    let agreement = app.create_agreement(build_content(&["Jo"])).await;
    let (path, body) = (
        agreement.build_path("/rotate-share-token"),
        build_mutation(),
    );
    let first = agreement
        .author
        .post(&path, body.clone())
        .await
        .expect_json();

    assert_eq!(
        agreement.author.post(&path, body).await.expect_json()["shareUrl"],
        first["shareUrl"]
    );
}

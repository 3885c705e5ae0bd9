use fairmile_server::http::build_openapi;
use serde_json::Value;

#[test]
fn the_committed_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let current = serde_json::to_value(build_openapi()).unwrap();
    assert_eq!(committed, current, "run `npm run generate:api`");
}

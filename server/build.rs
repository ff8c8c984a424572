//! Macros embed these directories, and Cargo does not otherwise notice a file added to them.

fn main() {
    println!("cargo::rerun-if-changed=locales");
    println!("cargo::rerun-if-changed=migrations");
}

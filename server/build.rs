fn main() {
    // `sqlx::migrate!` does not notice a new file on its own.
    println!("cargo:rerun-if-changed=migrations");
}

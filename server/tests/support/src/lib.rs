mod drafting;

pub use drafting::FakeDraftingService;

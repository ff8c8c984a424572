// Native projects are built from the root app.config.ts. This project only serves JavaScript:
// to the browser preview, and to a development build on a phone.
module.exports = {
  name: "Consta",
  slug: "consta",
  scheme: "consta",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
  extra: { router: { sitemap: false } },
};

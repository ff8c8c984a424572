const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Cargo's build output holds tens of thousands of files that Metro would crawl and watch.
const serverDirectory = path.join(__dirname, "server", path.sep);
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/[^\w/]/g, "\\$&")}`),
].flat();

module.exports = config;

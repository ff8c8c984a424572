// The implementations are not exported here: importing them loads native modules.
export { ServicesProvider, useServices } from "./services-context";
export type * from "./types";

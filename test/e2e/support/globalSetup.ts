import { startProductionServer } from "../../../dev/host/productionServer";

/** Starts one server for all workers. Playwright calls the returned function after the run. */
export default async function setUpServer() {
  const server = await startProductionServer();
  process.env.SOFABEAM_URL = server.url;
  return server.close;
}

export default async function tearDownDevServer(): Promise<void> {
  await globalThis.devServer?.stop();
}

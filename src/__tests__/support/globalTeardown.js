export default async function stopServers() {
  await Promise.all(
    global.serverProcesses.map(serverProcess => serverProcess.stop()),
  );
}

export async function startMediaServer(port: number, folder: string) {
  return async () => void [port, folder];
}

export const fetchBytes = async (address: string) =>
  new Uint8Array(await (await fetch(address)).arrayBuffer());

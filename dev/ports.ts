export interface Ports {
  app: number;
  api: number;
  tiles: number;
  mail: number;
}

/** The servers use consecutive ports, so the app finds them from its own address. */
export function getPorts(basePort: number): Ports {
  return { app: basePort, api: basePort + 1, tiles: basePort + 2, mail: basePort + 3 };
}

export function getServerUrls(appUrl: string): { apiUrl: string; tileServerUrl: string } {
  const { hostname, port } = new URL(appUrl);
  const ports = getPorts(Number(port));
  return {
    apiUrl: `http://${hostname}:${ports.api}`,
    tileServerUrl: `http://${hostname}:${ports.tiles}`,
  };
}

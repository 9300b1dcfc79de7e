import { createServer, type Server } from 'node:http';

import { renderTile } from '@/dev/tiles/render-tile';
import { SAMPLE_TILE_MAX_ZOOM } from '@/dev/tiles/sample-tiles';

const TILE_PATH_PATTERN = /^\/(\d+)\/(\d+)\/(\d+)\.png$/;

function parseTilePath(path: string): [number, number, number] | null {
  const match = TILE_PATH_PATTERN.exec(path);
  if (!match) return null;
  const [zoom, x, y] = match.slice(1).map(Number);
  return zoom <= SAMPLE_TILE_MAX_ZOOM && Math.max(x, y) < 2 ** zoom ? [zoom, x, y] : null;
}

/** Serves generated terrain at /{z}/{x}/{y}.png. */
export function createTileServer(): Server {
  return createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const tile = parseTilePath(request.url ?? '');
    if (!tile) {
      response.writeHead(404).end();
      return;
    }
    response.writeHead(200, { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=3600' });
    response.end(renderTile(...tile));
  });
}

import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { LOCAL_CAMPUS_URL, LOCAL_TRAFFIC_FEED_URL } from './emulator-settings';
import { createCampusListener } from './local-campus/campus-listener';
import { LocalCampus } from './local-campus/local-campus';
import { handleFeedRequest } from './local-traffic-feed';

interface LocalServers {
  campus: LocalCampus;
  close: () => void;
}

async function startServer(url: string, listener: RequestListener): Promise<Server> {
  const { hostname, port } = new URL(url);
  const server = createServer(listener).listen(Number(port), hostname);
  await once(server, 'listening');
  return server;
}

/** Starts the campus and the traffic feed that the emulated functions call. */
export async function startLocalServers(): Promise<LocalServers> {
  const campus = new LocalCampus(Date.now);
  const servers = await Promise.all([
    startServer(
      LOCAL_CAMPUS_URL,
      createCampusListener((request) => campus.createResponse(request)),
    ),
    startServer(LOCAL_TRAFFIC_FEED_URL, handleFeedRequest),
  ]);
  return {
    campus,
    close() {
      for (const server of servers) server.close().closeAllConnections();
    },
  };
}

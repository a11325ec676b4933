export const PROJECT = 'demo-wrenchwell';
export const REGION = 'us-central1';
export const HOST = '127.0.0.1';

const usualPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  web: 5173,
  media: 5250,
  preview: 4173,
  hub: 4400,
  logging: 4500,
  websocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

/** PORT_SHIFT, from 0 to 24, moves every port, so that several checkouts can run side by side. */
export const portShift = () => Number(process.env.PORT_SHIFT ?? 0);

export function addresses() {
  const ports = Object.fromEntries(
    Object.entries(usualPorts).map(([name, port]) => [
      name,
      port + portShift(),
    ]),
  ) as typeof usualPorts;
  const at = (port: number) => `http://${HOST}:${port}`;
  return {
    ports,
    dev: at(ports.web),
    app: at(ports.preview),
    auth: at(ports.auth),
    firestore: at(ports.firestore),
    functions: `${at(ports.functions)}/${PROJECT}/${REGION}`,
    hub: at(ports.hub),
    media: at(ports.media),
  };
}

/** The app's settings for these emulators. */
export function localSettings() {
  const { ports, media } = addresses();
  return {
    firebase: {
      apiKey: 'local',
      projectId: PROJECT,
      appId: 'local',
      authDomain: HOST,
    },
    region: REGION,
    emulators: {
      host: HOST,
      auth: ports.auth,
      firestore: ports.firestore,
      functions: ports.functions,
    },
    mediaStore: 'dev/media/loopbackStore',
    mediaServer: media,
  };
}

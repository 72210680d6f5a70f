import backendConfig from '../backendConfig.json';

const { projectId, ports } = backendConfig;
// `npm run dev -- --lan` sets this to the address that a phone can reach.
const host = process.env.BACKEND_HOST ?? '127.0.0.1';

export const PUBLIC_BASE_URL = `http://${host}:${ports.functions}/${projectId}/us-central1/serveSalesPage`;
export const MEDIA_BASE_URL = `http://${host}:${ports.media}`;

import { getServerUrls } from '@/dev/ports';

const TEST_BASE_PORT = 8181;

/** With HUTLINE_BASE_PORT set, the tests use the `npm run dev` that runs on that port. */
export const IS_STACK_RUNNING = process.env.HUTLINE_BASE_PORT !== undefined;
export const BASE_PORT = Number(process.env.HUTLINE_BASE_PORT ?? TEST_BASE_PORT);
export const APP_URL = `http://localhost:${BASE_PORT}`;
export const API_URL = getServerUrls(APP_URL).apiUrl;

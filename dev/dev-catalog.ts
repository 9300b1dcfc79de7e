import { createBundledCatalog } from '@/services/bundled-catalog';

/** The export of the development database that `npm run dev` writes at start. */
export const devCatalog = createBundledCatalog(require.context('./generated/catalog'));

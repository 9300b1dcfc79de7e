import { listEntries, type RecordTables } from '@/lib/records/record-tables';

/** Returns the ids of the routes whose details must be on the device. */
export function getRequiredRouteIds(tables: RecordTables): Set<string> {
  const routeIds = listEntries(tables).flatMap(({ record }) => {
    if (record.type === 'plan' || record.type === 'savedRoute') return record.data?.routeId ?? [];
    if (record.type === 'customRoute') return record.data?.baseRouteId ?? [];
    return [];
  });
  return new Set(routeIds);
}

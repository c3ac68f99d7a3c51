const KEY_PREFIX = 'inkgrid/';

/** The owner of the tables that belong to no profile. */
export const DEVICE_OWNER_ID = 'device';

/** Every key of `ownerId` starts with this, so that its keys can be removed without reading them. */
export function getOwnerPrefix(ownerId: string): string {
  return `${KEY_PREFIX}${ownerId}/`;
}

export function getTablePrefix(ownerId: string, tableName: string): string {
  return `${getOwnerPrefix(ownerId)}${tableName}/`;
}

export function getStorageKey(ownerId: string, tableName: string, index: number): string {
  return getTablePrefix(ownerId, tableName) + index;
}

export function getTableName(storageKey: string): string {
  const segments = storageKey.split('/');
  return segments[segments.length - 2];
}

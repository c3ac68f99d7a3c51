const KEY_PREFIX = 'inkgrid/';

/** The owner of the tables that belong to no profile. */
export const DEVICE_OWNER_ID = 'device';

/** Holds no data. Its removal makes room for the write with which a deletion begins on a full disk. */
export const RESERVE_KEY = `${KEY_PREFIX}${DEVICE_OWNER_ID}/reserve/0`;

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

/** A key of the same owner as `storageKey` that no table reads. */
export function getQuarantineKey(storageKey: string, timestamp: number): string {
  return storageKey.replace(/([^/]+)\/(\d+)$/, `quarantine/$1-$2-${timestamp}`);
}

export function getTableName(storageKey: string): string {
  const segments = storageKey.split('/');
  return segments[segments.length - 2];
}

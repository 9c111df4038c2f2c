export function createStorageKey(name: string): string {
  return `vanloom/${name}`;
}

/** A key for one account's personal data. Account deletion removes every such key. */
export function createUserStorageKey(userId: string, name: string): string {
  return createStorageKey(`user/${userId}/${name}`);
}

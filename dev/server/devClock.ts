import pg from "pg";

export type DevClock = {
  getTimeMs(): number;
  /** The dev time minus the real time. */
  getOffsetMs(): number;
  skipTime(durationMs: number): Promise<void>;
};

/** Adds `durationMs` to the stored offset and returns the sum. */
async function addToStoredOffset(databaseUrl: string, durationMs: number): Promise<number> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`
      create schema if not exists dev;
      create table if not exists dev.clock (id int primary key, offset_ms bigint not null)`);
    const { rows } = await client.query<{ offset_ms: string }>(
      `insert into dev.clock values (1, $1)
       on conflict (id) do update set offset_ms = clock.offset_ms + $1 returning offset_ms`,
      [durationMs],
    );
    return Number(rows[0]?.offset_ms);
  } finally {
    await client.end();
  }
}

/**
 * Returns a running clock that can skip forward. The offset is stored beside the data, because
 * sessions recorded after a skip would be in the future if a restart reset it.
 */
export async function loadDevClock(databaseUrl: string, startTimeMs?: number): Promise<DevClock> {
  const baseOffsetMs = startTimeMs === undefined ? 0 : startTimeMs - Date.now();
  let skippedMs = await addToStoredOffset(databaseUrl, 0);
  const getOffsetMs = () => baseOffsetMs + skippedMs;

  return {
    getOffsetMs,
    getTimeMs: () => Date.now() + getOffsetMs(),
    async skipTime(durationMs) {
      skippedMs = await addToStoredOffset(databaseUrl, durationMs);
    },
  };
}

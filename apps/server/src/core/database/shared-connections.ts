import type { Connection, Query } from './connection.ts';

interface Line {
  connection: Connection;
  /** One for each transaction that is under way. */
  callers: string[];
}

/**
 * Runs whole transactions. Once `most` connections are busy with them, more queue up on those: a backend that finds its
 * next statement waiting never sleeps, and few backends leave a core to this process.
 */
export function sharedConnections(reserve: () => Promise<Connection>, most: number) {
  const lines = new Set<Line>();

  /** A caller stays in one line, so that their slow statements cannot hold up all. */
  function lineToJoin(caller: string) {
    let shortest: Line | undefined;
    for (const line of lines) {
      if (line.callers.includes(caller)) return line;
      if (!shortest || line.callers.length < shortest.callers.length) shortest = line;
    }
    return lines.size < most ? undefined : shortest;
  }

  function open(connection: Connection) {
    const line: Line = { connection, callers: [] };
    if (connection.isDirect && lines.size < most) lines.add(line);
    return line;
  }

  return async (caller: string, queries: Query[]) => {
    const line = lineToJoin(caller) ?? open(await reserve());
    line.callers.push(caller);
    try {
      return await line.connection.transact(queries);
    } finally {
      line.callers.splice(line.callers.indexOf(caller), 1);
      if (line.callers.length === 0) {
        lines.delete(line);
        line.connection.release();
      }
    }
  };
}

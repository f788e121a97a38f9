export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1]?)$/.test(host);

/**
 * Requires TLS of a database on another machine, unless the address has an `sslmode` of its own. As with PostgreSQL's
 * own programs, `require` checks the certificate only against an `sslrootcert`: Supabase's has no public authority.
 */
export function withTls(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const isLocal = host === '' || host.startsWith('/') || isLoopback(host);
  if (isLocal || url.searchParams.has('sslmode') || url.searchParams.has('ssl')) return databaseUrl;
  return `${databaseUrl}${url.search ? '&' : '?'}sslmode=require&uselibpqcompat=true`;
}

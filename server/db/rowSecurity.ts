// Makes row-level security bind the server's login. Drizzle writes policies, but neither FORCE nor GRANT.

import pg from 'pg';

/**
 * The role that a superuser or BYPASSRLS login switches to. PostgreSQL 14 and later predefine it, and the owner of a
 * database is its member, so no login needs CREATEROLE and a dump restores on any cluster.
 */
const RESTRICTED_ROLE = 'pg_database_owner';

/** The value of PostgreSQL's `role` setting that keeps the login's own role. */
const LOGIN_ROLE = 'none';

/** Forces row-level security on every table that has a policy or an `owner_id` column. */
export async function forceRowSecurity(client: pg.Client): Promise<void> {
    const { rows } = await client.query<{ tableName: string }>(`
        select relname as "tableName"
        from pg_class
        where relnamespace = 'public'::regnamespace
            and relkind = 'r'
            and not (relrowsecurity and relforcerowsecurity)
            and (
                exists (select from pg_policy where polrelid = pg_class.oid)
                or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'owner_id')
            )`);
    for (const { tableName } of rows) {
        await client.query(
            `alter table ${pg.escapeIdentifier(tableName)} enable row level security, force row level security`,
        );
    }
}

/** Returns the value of the `role` setting under which policies apply to the login of `client`. */
export async function prepareQueryRole(client: pg.Client): Promise<string> {
    const { rows } = await client.query<{ bypassesPolicies: boolean; canSwitchRole: boolean }>(
        `select rolsuper or rolbypassrls as "bypassesPolicies", pg_has_role($1, 'member') as "canSwitchRole"
        from pg_roles
        where rolname = session_user`,
        [RESTRICTED_ROLE],
    );
    const [{ bypassesPolicies, canSwitchRole }] = rows;
    if (!bypassesPolicies) {
        return LOGIN_ROLE;
    }
    if (!canSwitchRole) {
        throw new Error('The login in DATABASE_URL has BYPASSRLS, so it must own the database or be a superuser.');
    }
    await client.query(`
        grant usage on schema public to ${RESTRICTED_ROLE};
        grant select, insert, update, delete on all tables in schema public to ${RESTRICTED_ROLE};
        grant usage on all sequences in schema public to ${RESTRICTED_ROLE}`);
    return RESTRICTED_ROLE;
}

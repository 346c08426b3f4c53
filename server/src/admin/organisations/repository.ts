import type pg from 'pg';
import { CommandError } from '../cli/CommandError.js';

export interface NewOrganisation {
  slug: string;
  name: string;
  labelFooter?: string;
}

/** An undefined property keeps its value, and an empty `labelFooter` removes the footer. */
export interface OrganisationUpdate {
  slug: string;
  name?: string;
  labelFooter?: string;
}

interface OrganisationSummary {
  slug: string;
  name: string;
  labelFooter: string | null;
  userCount: number;
  assetCount: number;
}

export async function getOrgId(client: pg.Client, slug: string): Promise<string> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM organisations WHERE slug = lower($1)',
    [slug],
  );

  const [organisation] = rows;
  if (!organisation) {
    throw new CommandError(`No organisation has the slug "${slug}". "org list" shows all slugs.`);
  }
  return organisation.id;
}

export async function createOrganisation(
  client: pg.Client,
  { slug, name, labelFooter }: NewOrganisation,
): Promise<void> {
  const { rowCount } = await client.query(
    `INSERT INTO organisations (slug, name, label_footer) VALUES ($1, $2, nullif($3, ''))
     ON CONFLICT (slug) DO NOTHING`,
    [slug, name, labelFooter],
  );

  if (rowCount === 0) {
    throw new CommandError(`An organisation with the slug "${slug}" already exists.`);
  }
}

export async function updateOrganisation(
  client: pg.Client,
  { slug, name, labelFooter }: OrganisationUpdate,
): Promise<void> {
  const orgId = await getOrgId(client, slug);

  await client.query(
    `UPDATE organisations
     SET name = coalesce($2, name), label_footer = nullif(coalesce($3, label_footer), '')
     WHERE id = $1`,
    [orgId, name, labelFooter],
  );
}

export async function listOrganisations(client: pg.Client): Promise<OrganisationSummary[]> {
  const { rows } = await client.query<OrganisationSummary>(
    `SELECT slug, name, label_footer AS "labelFooter",
       (SELECT count(*) FROM users WHERE org_id = organisations.id)::int AS "userCount",
       (SELECT coalesce(sum(delta), 0) FROM status_count_deltas WHERE org_id = organisations.id)::int
         AS "assetCount"
     FROM organisations
     ORDER BY slug`,
  );
  return rows;
}

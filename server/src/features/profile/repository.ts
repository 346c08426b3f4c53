import type { Database } from '../../database/database.js';
import { formatTimestampSql, getSingleRow } from '../../database/sql.js';
import type { Profile } from './schemas.js';

interface ProfileRepository {
  getProfile(userId: string): Promise<Profile>;
}

export function createProfileRepository(database: Database): ProfileRepository {
  return {
    async getProfile(userId) {
      const result = await database.query<Profile>({
        name: 'get-profile',
        text: `
          SELECT
            users.id AS "userId",
            org_id AS "orgId",
            display_name AS "displayName",
            email,
            role,
            department,
            active,
            ${formatTimestampSql('last_sign_in_at')} AS "lastSignInAt",
            json_build_object('name', name, 'labelFooter', label_footer) AS organisation
          FROM users
          JOIN organisations ON organisations.id = users.org_id
          WHERE users.id = $1`,
        values: [userId],
      });
      return getSingleRow(result);
    },
  };
}

import { queryRow, type Database } from '../database/statement';

/** Binds a purchase to its first claimant. Returns false if that is not `userId`. */
export async function claimPurchase(
  database: Database,
  userId: string,
  { source, purchaseId }: { source: string; purchaseId: string },
): Promise<boolean> {
  const claim = await queryRow(
    database,
    `INSERT INTO purchases AS stored (source, purchase_id, user_id) VALUES ($1, $2, $3)
     ON CONFLICT (source, purchase_id) DO UPDATE SET user_id = $3 WHERE stored.user_id = $3
     RETURNING user_id`,
    [source, purchaseId, userId],
  );
  return claim !== undefined;
}

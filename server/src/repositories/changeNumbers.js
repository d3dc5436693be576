/**
 * Reserves $3 change numbers for the account $1, whose row stays locked until the commit. Numbers
 * therefore become visible in order, and a cursor never passes an uncommitted record, as it could
 * with a sequence or a timestamp.
 */
export const RESERVE_CHANGE_NUMBERS = `
  UPDATE accounts SET last_change_number = last_change_number + $3 WHERE id = $1
  RETURNING last_change_number - $3 AS previous_change_number`;

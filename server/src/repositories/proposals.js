import { omitNulls } from './rows.js';

const COLUMNS = `
  id, updated_at, deleted_at, request_text, actions, state, date, created_at`;

const selectStatement = `
  SELECT change_number, ${COLUMNS} FROM proposals
  WHERE account_id = $1 AND change_number > $2
  ORDER BY change_number LIMIT $3`;

// Part of the statement in records.js, which defines `account`.
const upsertStatement = `
  INSERT INTO proposals (account_id, change_number, ${COLUMNS})
  SELECT $1, previous_change_number + ordinality, ${COLUMNS}
  FROM account, json_populate_recordset(NULL::proposals, $2) WITH ORDINALITY
  ON CONFLICT (account_id, id) DO UPDATE SET
    change_number = excluded.change_number,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    request_text = excluded.request_text,
    actions = excluded.actions,
    state = excluded.state,
    date = excluded.date,
    created_at = excluded.created_at
  WHERE excluded.updated_at > proposals.updated_at`;

function convertToRow(proposal) {
  return {
    id: proposal.id,
    updated_at: proposal.updatedAt,
    deleted_at: proposal.deletedAt,
    request_text: proposal.requestText,
    actions: proposal.actions,
    state: proposal.state,
    date: proposal.date,
    created_at: proposal.createdAt,
  };
}

function parseRow(row) {
  return omitNulls({
    id: row.id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    requestText: row.request_text,
    actions: row.actions,
    state: row.state,
    date: row.date,
    createdAt: row.created_at,
  });
}

export const PROPOSAL_TABLE = { selectStatement, upsertStatement, convertToRow, parseRow };

/** Matches the values of a JSON array that is bound as one parameter, so the list has no length limit. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** A movement is shown and sent only under the server that it was recorded with. */
export const IS_FOR_CURRENT_SERVER = `server_id = (SELECT json_extract(value, '$') FROM metadata WHERE key = 'serverId')`;

/** Selects the movements that need attention: refused and neither dismissed nor archived, or with a refused file. */
export const SELECT_FAILED_IDS = `
  SELECT id FROM movements
  WHERE ${IS_FOR_CURRENT_SERVER} AND server_error IS NOT NULL AND server_status IS NOT 'dismissed'
    AND archival IS NULL
  UNION
  SELECT movement_id FROM uploads CROSS JOIN movements ON movements.id = movement_id
  WHERE ${IS_FOR_CURRENT_SERVER} AND uploads.server_error IS NOT NULL`;

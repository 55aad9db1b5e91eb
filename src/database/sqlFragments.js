/** Matches the values of a JSON array that is bound as one parameter, so the list has no length limit. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** A movement is shown and sent only under the server that it was recorded with. */
export const IS_FOR_CURRENT_SERVER = `server_id = (SELECT json_extract(value, '$') FROM metadata WHERE key = 'serverId')`;

import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {isSQLCipher, open} from '@op-engineering/op-sqlite';

export const sqlite = {
  /** @param {{name: string, encryptionKey: string}} options The key is 64 hex characters. */
  async open({name, encryptionKey}) {
    // Plain SQLite ignores encryptionKey and writes the roster in clear text.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher. Set "op-sqlite": {"sqlcipher": true} in package.json and rebuild.',
      );
    }
    const connection = open({
      name,
      // Inside the documents directory, which AppDelegate excludes from backups.
      location: `${DocumentDirectoryPath}/databases`,
      // SQLCipher's raw-key syntax skips key derivation, which a random key does not need.
      encryptionKey: `x'${encryptionKey}'`,
    });

    return {
      async execute(sql, params = []) {
        const {rows, rowsAffected} = await connection.execute(sql, params);
        return {rows, rowsAffected};
      },
      async close() {
        connection.close();
      },
    };
  },
};

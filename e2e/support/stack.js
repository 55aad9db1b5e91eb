import {createStack} from '../../dev/stack/createStack';

// TEST_PORT is the first of five ports. Runs with different ones are independent.
const firstPort = Number(process.env.TEST_PORT ?? 18000);

export const stack = createStack({
  databaseName: `kitpoint_test_e2e_${firstPort}`,
  ports: {
    api: firstPort,
    preview: firstPort + 1,
    valkey: firstPort + 2,
    smtp: firstPort + 3,
    mailbox: firstPort + 4,
  },
});

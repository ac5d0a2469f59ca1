import { writeFile } from 'node:fs/promises';

import { format } from 'prettier';

import { createIndexConfig } from './indexes/createIndexConfig';
import { runScript } from './runScript';

runScript(async () => {
  await writeFile(
    'firestore.indexes.json',
    await format(JSON.stringify(await createIndexConfig()), { parser: 'json', printWidth: 110 }),
  );
});

require('@babel/register');
const fs = require('node:fs');
const path = require('node:path');
const { createNativeFixtures } = require('../test/createNativeFixtures');

const outputDirectory = path.join(__dirname, '../test/fixtures/native');

for (const [name, fixture] of Object.entries(createNativeFixtures())) {
  fs.writeFileSync(
    path.join(outputDirectory, `${name}.json`),
    `${JSON.stringify(fixture, null, 2)}\n`,
  );
}

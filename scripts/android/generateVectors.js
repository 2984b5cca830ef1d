require('@babel/register');
const fs = require('node:fs');
const { createVectorFiles } = require('./createVectorFiles');

for (const [filePath, content] of createVectorFiles()) {
  fs.writeFileSync(filePath, content);
}

// Loads the migrations' .sql imports as text under Node, as babel-plugin-inline-import does for Metro and Jest.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};

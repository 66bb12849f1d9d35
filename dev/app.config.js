// The production configuration, with its relative paths resolved from this directory.
const productionConfig = require('../mobile/app.json');

module.exports = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../mobile/'));

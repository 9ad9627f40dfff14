const { expo } = require('../client/app.json');

// The development app has the production app's configuration, with its asset paths rebased.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../client/assets/'));

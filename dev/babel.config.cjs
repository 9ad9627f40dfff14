module.exports = { extends: '../client/babel.config.cjs' };

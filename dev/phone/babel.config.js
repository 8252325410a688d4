module.exports = require('@inkhop/mobile/babel.config');

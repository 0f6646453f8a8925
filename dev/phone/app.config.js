module.exports = require('../expo-project').appConfig;

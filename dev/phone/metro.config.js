module.exports = require('../expo-project').createMetroConfig(__dirname);

// For Jest. Each Expo root uses the same preset by default.
module.exports = { presets: ['babel-preset-expo'] };

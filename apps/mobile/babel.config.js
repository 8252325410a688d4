module.exports = {
  presets: ['babel-preset-expo'],
  // Migrations, icons and illustrations are imported as strings.
  plugins: [['inline-import', { extensions: ['.sql', '.svg'] }]],
};

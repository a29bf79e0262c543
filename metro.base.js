const { getDefaultConfig } = require('expo/metro-config')

/** Returns the Metro config that the release and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  // A browser compiles a parenthesized module factory while the script loads, in a single pass.
  config.transformer.minifierConfig.output.wrap_func_args = true
  return config
}

module.exports = { createMetroConfig }
